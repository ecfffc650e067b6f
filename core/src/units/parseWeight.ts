import { GRAMS_PER_UNIT, type WeightUnit } from './units';

const WEIGHT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:(g|kg|oz|lb)s?)?$/;
const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Returns whole grams, or null when `text` is not a weight. A comma or a point marks decimals, except
 * before three digits of grams ("1,500" g). A unit typed after the number overrides `defaultUnit`.
 */
export function parseWeight(text: string, defaultUnit: WeightUnit): number | null {
  const [, amountText, typedUnit] = WEIGHT_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (amountText === undefined) return null;
  const unit = (typedUnit as WeightUnit | undefined) ?? defaultUnit;
  const separator = unit === 'g' && GROUPED_THOUSANDS_PATTERN.test(amountText) ? '' : '.';
  return Math.round(Number(amountText.replace(/[.,]/, separator)) * GRAMS_PER_UNIT[unit]);
}
