const NAME_BY_FAMILY = {
  asparagus: 'asparagus family',
  basella: 'Malabar spinach family',
  beet: 'beet and spinach family',
  borage: 'borage family',
  buckwheat: 'rhubarb family',
  cabbage: 'cabbage family',
  carrot: 'carrot family',
  currant: 'currant family',
  daisy: 'lettuce and daisy family',
  ginger: 'ginger family',
  gourd: 'squash family',
  grass: 'grass family',
  heath: 'heather family',
  honeysuckle: 'honeysuckle family',
  legume: 'pea and bean family',
  mallow: 'mallow family',
  mint: 'mint family',
  morningGlory: 'morning glory family',
  nasturtium: 'nasturtium family',
  nightshade: 'tomato and potato family',
  onion: 'onion family',
  rose: 'rose family',
} as const;

export type CropFamily = keyof typeof NAME_BY_FAMILY;

export const CROP_FAMILIES = Object.keys(NAME_BY_FAMILY) as CropFamily[];

/** Returns the form for running text: "cabbage family". */
export function getFamilyName(family: CropFamily): string {
  return NAME_BY_FAMILY[family];
}
