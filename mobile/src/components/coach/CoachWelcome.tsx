import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { useSuggestions } from './useSuggestions';

const SUGGESTION_COUNT = 3;
const SHORT_SCREEN_HEIGHT = 760;

interface CoachWelcomeProps {
  /** A draft hides the suggestions. */
  hasDraft: boolean;
  onAsk: (question: string) => void;
}

export function CoachWelcome({ hasDraft, onAsk }: CoachWelcomeProps): ReactElement {
  const { t } = useTranslation('coach');
  const { height } = useWindowDimensions();
  const suggestions = useSuggestions().slice(0, SUGGESTION_COUNT);
  return (
    <>
      <EmptyState
        illustration="coach"
        title={t('welcome.title')}
        message={t('welcome.message')}
        isCompact={height < SHORT_SCREEN_HEIGHT}
      />
      {!hasDraft && (
        <ListCard>
          {suggestions.map(({ question, icon, tone }) => (
            <ListRow
              key={question}
              title={question}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => onAsk(question)}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
