/** Values for the `boxShadow` style. */
export const shadows = {
  card: '0 2px 8px rgba(34, 39, 29, 0.06)',
  floating: '0 6px 20px rgba(34, 39, 29, 0.14)',
  panel: '0 -6px 20px rgba(34, 39, 29, 0.1)',
  lifted: '0 12px 20px rgba(0, 0, 0, 0.35)',
} as const;
