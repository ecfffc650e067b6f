import {
  formatLength,
  formatTemperature,
  formatWaterVolume,
  type UnitSystem,
} from '@plotling/core/units/units';

/** Spells out inches, because "2 in down" is hard to read in a sentence. */
export function formatProseLength(lengthCm: number, units: UnitSystem): string {
  const length = formatLength(lengthCm, units);
  return length.replace(/ in$/, Number.parseFloat(length) > 1 ? ' inches' : ' inch');
}

const FORMATTER_BY_UNIT = { cm: formatProseLength, '°C': formatTemperature, L: formatWaterVolume };

/** Matches "5 cm", "-2 °C" and "10 to 20 L". */
const MEASUREMENT = /(?:(-?\d+(?:\.\d+)?) to )?(-?\d+(?:\.\d+)?) (cm|°C|L)\b/g;

function formatRange(start: string, end: string): string {
  const [startValue, startUnit] = start.split(' ');
  if (start === end) return end;
  return `${end.includes(` ${startUnit}`) ? startValue : start} to ${end}`;
}

/** Rewrites the metric measurements of `text` in `units`. */
export function convertMeasurements(text: string, units: UnitSystem): string {
  return text.replace(
    MEASUREMENT,
    (_match, start: string | undefined, end: string, unit: keyof typeof FORMATTER_BY_UNIT) => {
      const formatValue = (value: string): string => FORMATTER_BY_UNIT[unit](Number(value), units);
      return formatRange(formatValue(start ?? end), formatValue(end));
    },
  );
}
