import { loadZipcodes } from './gazetteer';

type Subdivision = [abbreviation: string, name: string];

/** Keys are a country code and a GeoNames admin code. */
const SUBDIVISIONS: Record<string, Subdivision> = {
  'AU.01': ['ACT', 'Australian Capital Territory'],
  'AU.02': ['NSW', 'New South Wales'],
  'AU.03': ['NT', 'Northern Territory'],
  'AU.04': ['QLD', 'Queensland'],
  'AU.05': ['SA', 'South Australia'],
  'AU.06': ['TAS', 'Tasmania'],
  'AU.07': ['VIC', 'Victoria'],
  'AU.08': ['WA', 'Western Australia'],
  'CA.01': ['AB', 'Alberta'],
  'CA.02': ['BC', 'British Columbia'],
  'CA.03': ['MB', 'Manitoba'],
  'CA.04': ['NB', 'New Brunswick'],
  'CA.05': ['NL', 'Newfoundland and Labrador'],
  'CA.07': ['NS', 'Nova Scotia'],
  'CA.08': ['ON', 'Ontario'],
  'CA.09': ['PE', 'Prince Edward Island'],
  'CA.10': ['QC', 'Quebec'],
  'CA.11': ['SK', 'Saskatchewan'],
  'CA.12': ['YT', 'Yukon'],
  'CA.13': ['NT', 'Northwest Territories'],
  'CA.14': ['NU', 'Nunavut'],
  'GB.ENG': ['ENG', 'England'],
  'GB.NIR': ['NI', 'Northern Ireland'],
  'GB.SCT': ['SCT', 'Scotland'],
  'GB.WLS': ['WLS', 'Wales'],
};

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain'],
  NL: ['Holland', 'The Netherlands'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America'],
};

const COUNTRIES_WITH_STATE_SUFFIX = ['US', 'CA'];
const countryNames = new Intl.DisplayNames('en', { type: 'region' });

interface Region {
  /** "OR" or "France". */
  shortName: string;
  /** "Oregon, United States" or "France". */
  fullName: string;
  /** What a user may type after a town's name: "OR", "USA", "Oregon USA". */
  aliases: string[];
}

function findSubdivision(countryCode: string, adminCode: string): Subdivision | undefined {
  if (countryCode !== 'US') return SUBDIVISIONS[`${countryCode}.${adminCode}`];
  const upperCaseName = loadZipcodes().states.abbr[adminCode] ?? adminCode;
  return [adminCode, upperCaseName.replace(/\bOF\b|\B\w+/g, (letters) => letters.toLowerCase())];
}

export function getRegion({ countryCode, adminCode }: { countryCode: string; adminCode: string }): Region {
  const countryName = countryNames.of(countryCode) ?? countryCode;
  const countryAliases = [countryCode, countryName, ...(COUNTRY_ALIASES[countryCode] ?? [])];
  const subdivision = findSubdivision(countryCode, adminCode);
  if (!subdivision) return { shortName: countryName, fullName: countryName, aliases: countryAliases };

  const [abbreviation, name] = subdivision;
  const combinedAliases = subdivision.flatMap((prefix) =>
    countryAliases.map((suffix) => `${prefix} ${suffix}`),
  );
  return {
    shortName: COUNTRIES_WITH_STATE_SUFFIX.includes(countryCode) ? abbreviation : countryName,
    fullName: `${name}, ${countryName}`,
    aliases: [...subdivision, ...countryAliases, ...combinedAliases],
  };
}
