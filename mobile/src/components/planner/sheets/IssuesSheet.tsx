import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { usePlanner } from '../state/usePlanner';
import { IssueBanner } from './IssueBanner';

export function IssuesSheet(): ReactElement {
  const { t } = useTranslation('planner');
  const { arranging, issues, sheets } = usePlanner();

  function arrangePlants(): void {
    sheets.closeSheet();
    arranging.arrangePlants();
  }

  return (
    <Sheet
      isOpen={sheets.sheetName === 'issues'}
      onClose={sheets.closeSheet}
      title={t('issues.title')}
      footer={<Button label={t('issues.arrange')} icon="sparkles" onPress={arrangePlants} />}
    >
      <Text variant="label" color="textMuted">
        {t('issues.intro')}
      </Text>
      {issues.map((issue) => (
        <IssueBanner key={issue.key} issue={issue} />
      ))}
    </Sheet>
  );
}
