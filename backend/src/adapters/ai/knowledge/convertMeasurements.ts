import {
  formatLength,
  formatTemperature,
  formatWaterVolume,
  type UnitSystem,
} from '@plotling/core/units/units';

const FORMATTER_BY_UNIT = { cm: formatLength, '°C': formatTemperature, L: formatWaterVolume };

/** Matches "5 cm", "-2 °C" and "10 to 20 L". */
const MEASUREMENT = /(?:(-?\d+(?:\.\d+)?) to )?(-?\d+(?:\.\d+)?) (cm|°C|L)\b/g;

function formatRange(start: string, end: string): string {
  const [startValue, startUnit] = start.split(' ');
  if (start === end) return end;
  return `${end.endsWith(` ${startUnit}`) ? startValue : start} to ${end}`;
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
