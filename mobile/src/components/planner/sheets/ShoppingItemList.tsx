import type { ReactElement } from 'react';
import { sizes } from '../../../theme/spacing';
import { CropTile } from '../../illustrations/CropTile';
import { Column } from '../../ui/Column';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import type { ShoppingItem } from './describeShoppingList';

export function ShoppingItemList({
  title,
  items,
}: {
  title: string;
  items: ShoppingItem[];
}): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="eyebrow" color="textMuted" role="heading">
        {title}
      </Text>
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.name + item.amount}
            title={item.name}
            subtitle={item.amount}
            leading={
              'cropId' in item ? (
                <CropTile cropId={item.cropId} size={sizes.tile} />
              ) : (
                <IconTile icon={item.icon} tone="harvest" />
              )
            }
          />
        ))}
      </ListCard>
    </Column>
  );
}
