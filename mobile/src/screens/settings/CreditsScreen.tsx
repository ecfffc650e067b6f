import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<StackHeader title={t('credits.title')} />}>
      {t('credits.groups', { returnObjects: true }).map(({ title, sources }) => (
        <Section key={title} title={title}>
          <ListCard>
            {sources.map(({ name, use }) => (
              <ListRow key={name} title={name} subtitle={use} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
