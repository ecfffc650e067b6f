const LEADING_DETERMINER_PATTERN = /^(my|our|the)\s/i;
const BED_NOUN_PHRASE_PATTERN = /^([\w-]+\s){0,2}(bed|border|box|garden|patch|planter|plot)$/i;

/** Returns a bed's name for use inside a sentence. A name that is not a noun phrase is quoted. */
export function formatBedName(name: string): string {
  if (LEADING_DETERMINER_PATTERN.test(name))
    return name.replace(LEADING_DETERMINER_PATTERN, (determiner) => determiner.toLowerCase());
  return BED_NOUN_PHRASE_PATTERN.test(name) ? `the ${name}` : `“${name}”`;
}
