import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../layout/Section';
import { ListCard } from '../../ui/ListCard';
import { IllustratedTip } from '../IllustratedTip';

const CARE_TECHNIQUES = ['water', 'feed', 'pest-check'] as const;

export function CareGuide(): ReactElement {
  const { t } = useTranslation('journey');
  return (
    <Section title={t('routine.howTo')}>
      <ListCard>
        {CARE_TECHNIQUES.map((technique) => (
          <IllustratedTip
            key={technique}
            illustration={`technique-${technique}`}
            title={t(`routine.${technique}.title`)}
            text={t(`routine.${technique}.text`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
