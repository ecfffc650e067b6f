import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';

const TOPICS = [
  { name: 'account', icon: 'leaf', tone: 'primary' },
  { name: 'location', icon: 'location', tone: 'harvest' },
  { name: 'photos', icon: 'camera', tone: 'info' },
  { name: 'support', icon: 'help-buoy', tone: 'warning' },
  { name: 'deletion', icon: 'trash', tone: 'danger' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      {TOPICS.map(({ name, icon, tone }) => (
        <Card key={name}>
          <Row gap="md" align="flex-start">
            <IconTile icon={icon} tone={tone} />
            <Column fill gap="xs">
              <Text variant="bodyStrong" role="heading">
                {t(`privacy.topics.${name}.title`)}
              </Text>
              <Text variant="label" color="textMuted">
                {t(`privacy.topics.${name}.message`)}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
