/** Letters that Unicode does not decompose, and words that people abbreviate. */
const SPELLING_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  saint: 'st',
  mount: 'mt',
  fort: 'ft',
};

/** Large cities that the gazetteer lists only under their local name. */
export const ENGLISH_NAMES = new Map([
  ['Antwerpen', 'Antwerp'],
  ['Bengaluru', 'Bangalore'],
  ['Brugge', 'Bruges'],
  ['Genève', 'Geneva'],
  ['Gent', 'Ghent'],
  ['Göteborg', 'Gothenburg'],
  ['Hannover', 'Hanover'],
  ['Köln', 'Cologne'],
  ['Luzern', 'Lucerne'],
  ['Nürnberg', 'Nuremberg'],
  ['Québec', 'Quebec City'],
  ['Sevilla', 'Seville'],
]);

/** Removes case, accents and punctuation. */
export function toSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{Mark}'’‘]/gu, '')
    .replace(/\b(\w)\./g, '$1')
    .replace(/[ßæøłđı]|\b(saint|mount|fort)\b/g, (match) => SPELLING_REPLACEMENTS[match] ?? match)
    .replace(/[^\p{Letter}\d]+/gu, ' ')
    .trim();
}
