import type { Badge } from '@plotling/core/contracts/badges';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../../../theme/spacing';
import { Row } from '../../ui/Row';
import { BadgeSheet } from './BadgeSheet';
import { BadgeTile } from './BadgeTile';

const MINIMUM_TILE_WIDTH = 74;
const MINIMUM_COLUMN_COUNT = 2;

/** The screen's margins and the padding of the enclosing card. */
const HORIZONTAL_INSET = 2 * (SCREEN_MARGIN + spacing.lg);

/** A tap on a badge opens its details. */
export function BadgeGrid({
  badges,
  maximumRowCount = Infinity,
}: {
  badges: Badge[];
  maximumRowCount?: number;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [sheet, setSheet] = useState<{ badgeId?: string; isOpen: boolean }>({ isOpen: false });
  const columnCount = Math.max(
    Math.floor((width - HORIZONTAL_INSET) / (MINIMUM_TILE_WIDTH * fontScale)),
    MINIMUM_COLUMN_COUNT,
  );
  const selectedBadge = badges.find(({ id }) => id === sheet.badgeId);

  return (
    <View>
      <Row wrap gap="none" align="flex-start" style={{ rowGap: spacing.lg }}>
        {badges.slice(0, maximumRowCount * columnCount).map((badge) => (
          <View key={badge.id} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
            <BadgeTile badge={badge} onPress={() => setSheet({ badgeId: badge.id, isOpen: true })} />
          </View>
        ))}
      </Row>
      {selectedBadge && (
        <BadgeSheet
          badge={selectedBadge}
          isOpen={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </View>
  );
}
