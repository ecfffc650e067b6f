import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';

/** The forecast's licence requires this credit wherever its data is shown. */
export function WeatherCredit(): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('weather.credit')}
    </Text>
  );
}
