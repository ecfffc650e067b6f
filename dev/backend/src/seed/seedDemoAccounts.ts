import type { Dependencies } from '@plotling/backend/dependencies';

// SCAFFOLD
export async function seedDemoAccounts(_dependencies: Dependencies): Promise<void> {}
