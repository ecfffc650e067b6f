import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../layout/StackHeader';
import { Column } from '../../ui/Column';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { usePlanner } from '../state/usePlanner';
import { useIsCompact } from '../useIsCompact';
import { HistoryButtons } from './HistoryButtons';
import { PlannerToolbar } from './PlannerToolbar';
import { SelectionBar } from './SelectionBar';

export function PlannerHeader({ journeyHeader }: { journeyHeader: ReactNode }): ReactElement {
  const { t } = useTranslation('planner');
  const isCompact = useIsCompact();
  const { editor, placement } = usePlanner();
  const title = editor.storedBed ? editor.bedName : t('title');

  return (
    <Column gap="xs">
      {journeyHeader ?? <StackHeader title={title}>{!isCompact && <HistoryButtons />}</StackHeader>}
      {journeyHeader && !isCompact ? (
        <Row>
          <Text variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit fill>
            {t('title')}
          </Text>
          <HistoryButtons />
        </Row>
      ) : null}
      {isCompact && placement.selection ? (
        <Row>
          <SelectionBar selection={placement.selection} />
        </Row>
      ) : (
        <PlannerToolbar />
      )}
    </Column>
  );
}
