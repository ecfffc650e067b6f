import type { JourneyStepName } from '@plotling/core/journey/journeyProgress';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotIllustration } from '../illustrations/SpotIllustration';
import { Screen } from '../layout/Screen';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { StepHeader } from './StepHeader';
import { STEP_STYLES } from './stepStyles';
import { useIllustrationWidth } from './useIllustrationWidth';

interface StepLayoutProps {
  stepName: JourneyStepName;
  /** Defaults to the step's title on the overview. */
  title?: string;
  /** A few sentences beside the step's drawing. */
  lesson: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({ stepName, title, lesson, footer, children }: StepLayoutProps): ReactElement {
  const { t } = useTranslation('journey');
  const illustrationWidth = useIllustrationWidth();
  return (
    <Screen header={<StepHeader stepName={stepName} />} footer={footer} hasFooterPanel>
      <Text variant="title" role="heading">
        {title ?? t(`titles.${stepName}`)}
      </Text>
      <Row gap="md">
        <SpotIllustration name={STEP_STYLES[stepName].illustration} width={illustrationWidth} />
        <Text variant="label" color="textMuted" fill>
          {lesson}
        </Text>
      </Row>
      {children}
    </Screen>
  );
}
