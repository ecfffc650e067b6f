import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/ListCard';
import { IllustratedTip } from '../IllustratedTip';

const TECHNIQUES_WITHOUT_FIGURES = ['harden-off', 'seedling', 'water'] as const;

/** For a user who has not chosen any crop yet. */
export function GeneralPlantingGuide(): ReactElement {
  const { t } = useTranslation('journey');
  return (
    <ListCard>
      <IllustratedTip
        illustration="technique-seed"
        title={t('planting.techniques.seed.title')}
        text={t('planting.generalSowing')}
      />
      {TECHNIQUES_WITHOUT_FIGURES.map((technique) => (
        <IllustratedTip
          key={technique}
          illustration={`technique-${technique}`}
          title={t(`planting.techniques.${technique}.title`)}
          text={t(`planting.techniques.${technique}.text`)}
        />
      ))}
    </ListCard>
  );
}
