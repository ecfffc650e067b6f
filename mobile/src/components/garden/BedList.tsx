import type { Bed } from '@plotling/core/contracts/beds';
import type { ComponentType, ReactElement } from 'react';
import { FlatList } from 'react-native';
import { SCREEN_CONTENT_STYLE } from '../layout/Screen';

/** A bed draws up to 144 images, so the list keeps few beds mounted. */
const VIRTUALISATION = { initialNumToRender: 3, maxToRenderPerBatch: 2, windowSize: 3 };

interface BedListProps {
  beds: Bed[] | undefined;
  CardComponent: ComponentType<{ bed: Bed }>;
  /** Shown without beds. */
  fallback: ReactElement;
}

export function BedList({ beds, CardComponent, fallback }: BedListProps): ReactElement {
  return (
    <FlatList
      {...VIRTUALISATION}
      data={beds}
      renderItem={({ item }) => <CardComponent bed={item} />}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      ListEmptyComponent={fallback}
    />
  );
}
