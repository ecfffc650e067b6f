import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SCREEN_MARGIN, sizes, spacing } from '../../../theme/spacing';
import { typography } from '../../../theme/typography';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { usePlanner } from '../state/usePlanner';
import { useIsCompact } from '../useIsCompact';
import { TrayCrop } from './TrayCrop';

/** In screen widths. Each mounted crop holds two native gesture handlers. */
const RENDER_WINDOW_SIZE = 5;

export function CropTray(): ReactElement {
  const { t } = useTranslation('planner');
  const isCompact = useIsCompact();
  const { crops, placement } = usePlanner();
  const { selection, toggleCrop } = placement;
  const listRef = useRef<FlatList<string>>(null);
  const [firstCropId] = crops.trayCropIds;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstCropId, crops.filters]);

  if (!firstCropId) {
    const isOutOfSeason =
      crops.filters.includes('plantNow') && !crops.allOptions.some(({ canPlantNow }) => canPlantNow);
    return (
      <Row fill style={styles.empty}>
        <Text variant="label" color="textMuted" fill>
          {t(isOutOfSeason ? 'tray.nothingInSeason' : 'tray.noMatch')}
        </Text>
        <Button label={t('tray.showAll')} variant="tinted" isCompact onPress={() => crops.setFilters([])} />
      </Row>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="crop-tray"
      horizontal
      data={crops.trayCropIds}
      keyExtractor={(cropId) => cropId}
      renderItem={({ item: cropId }) => (
        <TrayCrop
          cropId={cropId}
          isSelected={selection?.cropId === cropId && !selection.plantId}
          isCompact={isCompact}
          onPress={toggleCrop}
        />
      )}
      windowSize={RENDER_WINDOW_SIZE}
      showsHorizontalScrollIndicator={false}
      style={[styles.list, !isCompact && styles.fullWidthList]}
      contentContainerStyle={[styles.content, !isCompact && styles.fullWidthContent]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginRight: -SCREEN_MARGIN },
  fullWidthList: { marginLeft: -SCREEN_MARGIN },
  content: { gap: spacing.sm, paddingRight: SCREEN_MARGIN },
  fullWidthContent: { paddingLeft: SCREEN_MARGIN },
  empty: { minHeight: sizes.control + spacing.xs + typography.caption.lineHeight },
});
