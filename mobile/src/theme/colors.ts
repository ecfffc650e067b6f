/** Colours of drawn objects, which are the same in every theme. */
const ARTWORK_COLORS = {
  bedFrame: '#C99A62',
  bedFrameShade: '#B0804A',
  bedCell: '#5B4130',
  soilSpeck: '#75573F',
  conflictCell: '#C9362B',
  companionCell: '#4F8A3F',
  cropDisc: '#F5EDD6',
  onArtwork: '#FFFFFF',
  onCropDisc: '#22271D',
  heroStart: '#2E4F28',
  heroEnd: '#437139',
  onHero: '#FFFFFF',
  onHeroMuted: '#EAF3DA',
  heroTrack: 'rgba(255, 255, 255, 0.25)',
  heroAccent: '#FBD77A',
  sun: '#F2B632',
  gold: '#E0A321',
  terracotta: '#D9774A',
  leaf: '#4C9445',
  violet: '#7C5AA6',
  scrim: '#141813',
};

export const LIGHT_COLORS = {
  ...ARTWORK_COLORS,
  background: '#F7F3E8',
  surface: '#FFFDF7',
  border: '#E2DCCA',
  text: '#22271D',
  textMuted: '#5C6354',
  primary: '#35592E',
  primaryTint: '#E7EDD8',
  onPrimary: '#FFFFFF',
  harvest: '#A84824',
  harvestTint: '#F9E4D8',
  warning: '#855A0A',
  warningTint: '#FAEDC9',
  info: '#255F82',
  infoTint: '#DFEDF5',
  danger: '#B3261E',
  dangerTint: '#FBE3DF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A meaning with a foreground colour and a matching `<tone>Tint` background. */
export type Tone = 'primary' | 'harvest' | 'warning' | 'info' | 'danger';

export const DARK_COLORS: Colors = {
  ...ARTWORK_COLORS,
  background: '#141813',
  surface: '#1F251D',
  border: '#343D31',
  text: '#F1F2E9',
  textMuted: '#AEB6A4',
  primary: '#A6CB86',
  primaryTint: '#2B3627',
  onPrimary: '#16240F',
  harvest: '#F0A07C',
  harvestTint: '#40291F',
  warning: '#E8C26A',
  warningTint: '#3A311A',
  info: '#93C8E8',
  infoTint: '#1D313D',
  danger: '#FFA79C',
  dangerTint: '#47211E',
  scrim: '#000000',
};

export const OUTDOOR_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  border: '#4A5043',
  text: '#0A0C08',
  textMuted: '#2B3026',
};
