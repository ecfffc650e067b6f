import type { AnswerDetails } from '@plotling/core/contracts/coach';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../../theme/radii';
import { spacing } from '../../../theme/spacing';
import { createStyleHook } from '../../../theme/theme';
import { Column } from '../../ui/Column';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

type Candidate = NonNullable<AnswerDetails['candidates']>[number];

export function PhotoCandidate({ name, confidence, isHelpful, howToTell, advice }: Candidate): ReactElement {
  const { t } = useTranslation('coach');
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.candidate}>
      <Row>
        <Text variant="bodyStrong" fill>
          {name}
        </Text>
        <Text variant="labelStrong" color="textMuted">
          {t('candidate.confidence', { percent: Math.round(confidence * 100) })}
        </Text>
      </Row>
      <ProgressBar
        accessibilityLabel={t('candidate.likelihood', { name })}
        progress={confidence}
        trackColor="border"
      />
      {isHelpful && (
        <Row>
          <Tag icon="heart" label={t('candidate.helpful')} />
        </Row>
      )}
      <Text variant="label" color="textMuted">
        {howToTell}
      </Text>
      <Text variant="label">{advice}</Text>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  candidate: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
}));
