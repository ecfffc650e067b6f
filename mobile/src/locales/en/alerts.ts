export const alerts = {
  weather: {
    title: 'This week',
    unavailable: 'Weather data unavailable',
    unavailableMessage: 'Check a local forecast before a cold night. We keep trying.',
    loading: 'Getting your forecast',
    loadingMessage: 'This takes a moment.',
    credit: 'Weather data by Open-Meteo.com (CC BY 4.0)',
    unknownValue: '–',
    dayLabel: '{{day}}: {{condition}}, high {{high}}, low {{low}}',
    conditions: {
      clear: 'sunny',
      partlyCloudy: 'partly cloudy',
      cloudy: 'cloudy',
      fog: 'fog',
      rain: 'rain',
      snow: 'snow',
      thunder: 'thunderstorms',
      unknown: 'no forecast',
    },
    when: { today: 'today', tomorrow: 'tomorrow', weekday: 'on {{weekday}}' },
    advice: {
      wintry: { title: 'Wintry weather', message: 'Little grows in this cold. It is a good time to plan.' },
      heat: { title: 'Hot {{when}}', message: 'Water early in the morning, and shade leafy greens.' },
      coldNights: {
        title: 'Chilly nights',
        message: 'Wait for milder ones before planting out tender crops.',
      },
      soakingRain: { title: 'Good rain {{when}}', message: 'Let it do the watering for you that day.' },
      dry: { title: 'A dry week ahead', message: 'Water when the soil feels dry a knuckle deep.' },
      showers: {
        title: 'Some rain {{when}}',
        message: 'Feel the soil before you water. It may still be damp.',
      },
      settled: { title: 'Steady weather', message: 'A good time to walk round and look under the leaves.' },
    },
  },
} as const;
