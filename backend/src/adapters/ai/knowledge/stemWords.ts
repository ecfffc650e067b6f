const MINIMUM_STEM_LENGTH = 3;

/** Applied in order. A stem need not be a word: "tomatoes" and "tomato" only have to agree. */
const SUFFIX_RULES: [RegExp, string][] = [
  [/^leaves$/, 'leaf'],
  [/ie[sd]$/, 'y'],
  [/([^su])s$/, '$1'],
  [/([aeiouy].*)(?:ing|(?<!e)ed)$/, '$1'],
  [/([bdgmnprtz])\1$/, '$1'],
  [/e$/, ''],
];

function stemWord(word: string): string {
  return SUFFIX_RULES.reduce((stem, [suffix, replacement]) => {
    const shorterStem = stem.replace(suffix, replacement);
    return shorterStem.length >= MINIMUM_STEM_LENGTH ? shorterStem : stem;
  }, word);
}

/** Returns the stem of each word in `text`, without case, accents, digits and punctuation. */
export function stemWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return (plainText.match(/[a-z]+/g) ?? []).map(stemWord);
}
