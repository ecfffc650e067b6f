export const motion = {
  fastMs: 140,
  standardMs: 200,
  sheetMs: 280,
  pressedOpacity: 0.7,
  disabledOpacity: 0.45,
} as const;
