export const DEMO_ACCOUNTS = [
  { email: 'free@plotling.test', tier: 'free', description: 'a beginner in the middle of the journey' },
  { email: 'grower@plotling.test', tier: 'grower', description: 'two beds in their first season' },
  { email: 'cultivator@plotling.test', tier: 'cultivator', description: 'two seasons of history' },
] as const;
