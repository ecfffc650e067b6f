import { getPest } from '@plotling/core/catalogue/pests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../../theme/spacing';
import { IllustratedTip } from '../../journey/IllustratedTip';
import { Section } from '../../layout/Section';
import { Card } from '../../ui/Card';
import { ListCard } from '../../ui/ListCard';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Tile } from '../../ui/Tile';

export function PestDetails({ pestId }: { pestId: string }): ReactElement {
  const { t } = useTranslation('alerts');
  const { signs, controls } = getPest(pestId);
  return (
    <>
      <ListCard>
        <IllustratedTip illustration="technique-pest-check" title={t('pest.signs')} text={signs} />
      </ListCard>
      <Section title={t('pest.controls')}>
        <Card gap="md">
          <Text variant="label" color="textMuted">
            {t('pest.gentlestFirst')}
          </Text>
          {controls.map((control, index) => (
            <Row key={control} gap="md">
              <Tile tone="primary" size={sizes.iconLarge}>
                <Text variant="labelStrong" color="primary" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </Tile>
              <Text variant="label" fill>
                {control}
              </Text>
            </Row>
          ))}
        </Card>
      </Section>
    </>
  );
}
