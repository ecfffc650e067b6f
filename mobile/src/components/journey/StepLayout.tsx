import type { JourneyStepName } from '@plotling/core/journey/journeyProgress';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { StepHeader } from './StepHeader';
import { StepIntroduction, type StepIntroductionProps } from './StepIntroduction';
import { STEP_STYLES } from './stepStyles';

/** `title` and `illustration` default to those of the step. */
interface StepLayoutProps extends Partial<StepIntroductionProps> {
  stepName: JourneyStepName;
  lesson: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  stepName,
  title,
  illustration,
  lesson,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation('journey');
  return (
    <Screen header={<StepHeader stepName={stepName} />} footer={footer} hasFooterPanel>
      <StepIntroduction
        title={title ?? t(`titles.${stepName}`)}
        illustration={illustration ?? STEP_STYLES[stepName].illustration}
        lesson={lesson}
      />
      {children}
    </Screen>
  );
}
