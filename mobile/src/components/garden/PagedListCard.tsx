import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';

const PAGE_SIZE = 20;

interface PagedListCardProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** The returned row needs a key. */
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
}

/** A `ListCard` that renders `initialCount` rows, and one more page for each tap on its button. */
export function PagedListCard<Item>({
  items,
  initialCount,
  renderItem,
  header,
}: PagedListCardProps<Item>): ReactElement {
  const { t } = useTranslation('garden');
  const [requestedCount, setRequestedCount] = useState(initialCount);
  // The button is as tall as a row, so it never stands in for just one.
  const visibleCount = items.length === requestedCount + 1 ? items.length : requestedCount;
  const nextPageSize = Math.min(items.length - visibleCount, PAGE_SIZE);
  return (
    <ListCard>
      {header}
      {items.slice(0, visibleCount).map(renderItem)}
      {nextPageSize > 0 && (
        <Button
          label={t('showMore', { count: nextPageSize })}
          variant="text"
          trailingIcon="chevron-down"
          isCompact
          onPress={() => setRequestedCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
