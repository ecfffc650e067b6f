import { CARE_TYPES, CHORE_IDS } from '@plotling/core/contracts/care';
import { PLANT_STATUSES } from '@plotling/core/contracts/plants';
import fc from 'fast-check';
import { getField, listFieldPaths, replaceField } from './fieldPaths';

const unusualTexts = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\uD800',
      'a\uDFFF',
      '🍅👩‍🌾',
      '\u202E',
      'line\r\nbreak',
      '\\u0000',
      '%',
      '$1',
      '=1+1',
    ],
    ...[`'"; --`, '<b>', '../', '(.*[', '{{name}}', 'constructor', '__proto__', 'null', 'NaN', '1e999'],
    ...['Etc/GMT+12', 'Pacific/Kiritimati', 'Australia/Lord_Howe', '+05:00', '1a', '13b', '00000', 'm5v 3l9'],
    '00000000-0000-0000-0000-000000000000',
  ),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc
    .tuple(fc.constantFrom('a', 'a ', '🍅', '9'), fc.constantFrom(30, 60, 250, 1000, 5000, 200_000))
    .map(([text, count]) => text.repeat(count)),
);

const unusualNumbers = fc.oneof(
  fc.constantFrom(
    0,
    -0,
    -1,
    0.5,
    1,
    7,
    12,
    24,
    90,
    -90,
    180,
    -180,
    365,
    1e4,
    1e6,
    2 ** 31,
    2 ** 53,
    1e308,
    5e-324,
  ),
  fc.double({ min: -180, max: 180, noNaN: true }),
  fc.maxSafeInteger(),
);

const unusualDates = fc
  .tuple(
    fc.constantFrom('0000', '1989', '1990', '2024', '2026', '2027', '2100', '9999'),
    fc.constantFrom('01-01', '02-29', '02-30', '05-12', '12-31', '13-01'),
  )
  .map((parts) => parts.join('-'));

const unusualInstants = fc
  .tuple(
    unusualDates,
    fc.constantFrom(
      'T00:00:00',
      'T00:00',
      'T23:59:59.9999',
      `T12:00:00.${'9'.repeat(200)}`,
      'T24:00:00',
      'T23:59:60',
    ),
    fc.constantFrom('Z', '+14:00', '-14:59', '-00:00', '+23:59', ''),
  )
  .map((parts) => parts.join(''));

/** `undefined` removes the field. */
const valuesOfAnyType = fc.oneof(
  fc.constantFrom(undefined, null, true, [], {}, [null], { toString: 1 }),
  fc.constant(20_000).map((length) => Array(length).fill(0)),
  fc.jsonValue({ maxDepth: 2 }),
  unusualTexts,
  unusualNumbers,
);

/** Values of the same kind as `sampleValue` often pass validation, so they reach the service and the database. */
function createSimilarValues(sampleValue) {
  if (typeof sampleValue === 'number') return unusualNumbers;
  if (Buffer.isBuffer(sampleValue))
    return fc.nat(sampleValue.length).map((length) => sampleValue.subarray(0, length));
  if (/^\d{4}-\d\d-\d\dT/.test(sampleValue)) return unusualInstants;
  if (/^\d{4}-\d\d(-\d\d)?$/.test(sampleValue))
    return unusualDates.map((date) => date.slice(0, sampleValue.length));
  if (/^\d\d-\d\d$/.test(sampleValue)) return unusualDates.map((date) => date.slice(5));
  const enumValues = [CARE_TYPES, PLANT_STATUSES, [null, ...CHORE_IDS]].find((values) =>
    values.includes(sampleValue),
  );
  return enumValues ? fc.constantFrom(...enumValues) : unusualTexts;
}

/** Generates 1 or 2 replacements for fields of `sampleRequest`. */
export function createFieldMutations(sampleRequest) {
  const mutations = listFieldPaths(sampleRequest).map((fieldPath) => {
    const similarValues = { weight: 2, arbitrary: createSimilarValues(getField(sampleRequest, fieldPath)) };
    return fc.record({ fieldPath: fc.constant(fieldPath), value: fc.oneof(similarValues, valuesOfAnyType) });
  });
  return fc.array(fc.oneof(...mutations), { minLength: 1, maxLength: 2 });
}

export function applyFieldMutations(request, mutations) {
  return mutations.reduce((result, { fieldPath, value }) => replaceField(result, fieldPath, value), request);
}

/** Overwrites bytes from `offset` with `text`, optionally drops the rest, and optionally changes the content type. */
export const payloadMutations = fc.record({
  offset: fc.oneof(fc.constant(0), fc.nat(300), fc.nat()),
  text: fc.oneof(
    fc.constantFrom(
      '',
      'null',
      '[]',
      '"',
      '1e999',
      '{"__proto__":{}}',
      '%E0%A4%A',
      '\r\n\r\n',
      '['.repeat(20_000),
    ),
    unusualTexts,
  ),
  isTruncated: fc.boolean(),
  contentType: fc.option(
    fc.constantFrom(
      '',
      'json',
      'text/plain',
      'image/jpeg',
      'application/json',
      'application/json; charset=utf-16',
      'application/x-www-form-urlencoded',
      'multipart/form-data',
      'multipart/form-data; boundary=other',
    ),
    { freq: 2 },
  ),
});

export function applyPayloadMutation(encodedRequest, { offset, text, isTruncated, contentType }) {
  const { payload = Buffer.alloc(0), headers } = encodedRequest;
  const startIndex = offset % (payload.length + 1);
  const suffix = isTruncated ? Buffer.alloc(0) : payload.subarray(startIndex + text.length);
  return {
    ...encodedRequest,
    headers: contentType === null ? headers : { ...headers, 'content-type': contentType },
    payload: Buffer.concat([payload.subarray(0, startIndex), Buffer.from(text), suffix]),
  };
}
