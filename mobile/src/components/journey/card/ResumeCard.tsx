import { JOURNEY_STEP_COUNT } from '@plotling/core/contracts/journey';
import { JOURNEY_STEPS, type JourneyStepName } from '@plotling/core/journey/journeyProgress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme/radii';
import { sizes } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { CropIllustration } from '../../illustrations/CropIllustration';
import { Logo } from '../../illustrations/Logo';
import { Column } from '../../ui/Column';
import { HeroCard } from '../../ui/HeroCard';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { StepSegments } from '../StepSegments';
import { useJourneyNavigation } from '../useJourneyNavigation';

const DISC_SIZE = 60;

interface ResumeCardProps {
  stepName: JourneyStepName;
  headline: string;
  /** Without it, the card shows the logo. */
  cropId?: string;
}

export function ResumeCard({ stepName, headline, cropId }: ResumeCardProps): ReactElement {
  const { t } = useTranslation('journey');
  const styles = useStyles();
  const { openStep } = useJourneyNavigation();
  const position = { step: JOURNEY_STEPS[stepName], total: JOURNEY_STEP_COUNT };
  return (
    <Touchable
      accessibilityLabel={t('card.resume', { ...position, headline })}
      onPress={() => openStep(stepName)}
    >
      <HeroCard>
        <Row gap="md">
          <Column fill gap="sm">
            <Column gap="xs">
              <Text variant="eyebrow" color="onHeroMuted">
                {t('card.eyebrow', position)}
              </Text>
              <Text variant="heading" color="onHero">
                {headline}
              </Text>
            </Column>
            <StepSegments color="heroAccent" trackColor="heroTrack" />
          </Column>
          <Column align="center" justify="center" style={styles.disc}>
            {cropId ? <CropIllustration cropId={cropId} size={sizes.tile} /> : <Logo size={sizes.tile} />}
          </Column>
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: radii.round, backgroundColor: colors.cropDisc },
}));
