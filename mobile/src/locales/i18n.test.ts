import { t } from 'i18next';

it.each([
  [0, '0 hours'],
  [1, '1 hour'],
  [2, '2 hours'],
])('chooses the plural form for %s without Intl.PluralRules', (count, expectedText) => {
  expect(Intl.PluralRules).toBeUndefined();
  expect(t('journey:hours', { count })).toBe(expectedText);
});
