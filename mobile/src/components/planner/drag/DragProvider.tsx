import { removePlant } from '@plotling/core/planner/editLayout';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useServices } from '../../../hooks/useRuntime';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { usePlanner } from '../state/usePlanner';
import { createDragWorklets, type DragEvent } from './createDragWorklets';
import { DragContext, DragControllerContext, type Drag } from './dragContexts';
import { DraggedCrop } from './DraggedCrop';
import { useGestureValues } from './useGestureValues';

/** Owns the drag that the tray and the bed share, and draws the lifted crop above `children`. */
export function DragProvider({ children }: PropsWithChildren): ReactElement {
  const { playHaptic } = useServices();
  const { editor, placement } = usePlanner();
  const values = useGestureValues();
  const { rootRef } = values;
  const [activeDrag, setActiveDrag] = useState<Drag | null>(null);

  function dropSource({ source, cell }: Drag): void {
    if (cell) {
      placement.placeSource(source, cell);
    } else if (source.plantId) {
      playHaptic('drop');
      editor.requestChange(removePlant(editor.plan, source.plantId));
    }
  }

  const handleDragEvent = useStableCallback(({ type, drag }: DragEvent) => {
    setActiveDrag(type === 'started' || type === 'cellChanged' ? drag : null);
    if (type === 'started') playHaptic('pickUp');
    if (type === 'cellChanged' && drag.cell) playHaptic('selection');
    if (type === 'released') {
      placement.setSelection(null);
      dropSource(drag);
    }
  });
  const controller = useMemo(
    () => ({ ...values, ...createDragWorklets(values, handleDragEvent) }),
    [values, handleDragEvent],
  );

  return (
    <DragControllerContext value={controller}>
      <Animated.View ref={rootRef} collapsable={false} style={styles.root}>
        <DragContext value={activeDrag}>{children}</DragContext>
        {activeDrag && <DraggedCrop drag={activeDrag} />}
      </Animated.View>
    </DragControllerContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
