// expo-image decodes SVG with CoreSVG on iOS and AndroidSVG on Android, which support less than a browser.
const SUPPORTED_ELEMENTS = new Set([
  'svg',
  'g',
  'path',
  'circle',
  'ellipse',
  'rect',
  'defs',
  'linearGradient',
  'stop',
]);

const ELEMENT_NAME_PATTERN = /(?<=<)[a-z]+/gi;
const UNSUPPORTED_ATTRIBUTE_PATTERN = /(?<=\s)(?:style|class|filter|mask|clip-path)(?==)/g;
const PATH_DATA_PATTERN = /(?<=\sd=")[^"]*/g;
const ARC_COMMAND_PATTERN = /a[^a-z]*/gi;
const NUMBER_PATTERN = /\d*\.\d+|\d+/g;
const ARC_PARAMETER_COUNT = 7;

function findMatches(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

/** A minifier writes the flags `0 1` as `01`, so the command appears to have too few parameters. */
function hasUnseparatedFlags(arcCommand: string): boolean {
  return findMatches(arcCommand, NUMBER_PATTERN).length % ARC_PARAMETER_COUNT !== 0;
}

/** Describes each feature of `svg` that is outside the subset that both native decoders render. */
export function findSubsetViolations(svg: string): string[] {
  const elements = findMatches(svg, ELEMENT_NAME_PATTERN).filter((name) => !SUPPORTED_ELEMENTS.has(name));
  const attributes = findMatches(svg, UNSUPPORTED_ATTRIBUTE_PATTERN);
  const arcCommands = findMatches(svg, PATH_DATA_PATTERN)
    .flatMap((pathData) => findMatches(pathData, ARC_COMMAND_PATTERN))
    .filter(hasUnseparatedFlags);
  return [
    ...(svg.includes(' viewBox="') ? [] : ['missing viewBox']),
    ...elements.map((name) => `unsupported element ${name}`),
    ...attributes.map((name) => `unsupported attribute ${name}`),
    ...arcCommands.map((command) => `unseparated arc flags in ${command}`),
  ];
}
