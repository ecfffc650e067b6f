import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its rows. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card gap="none" style={{ paddingVertical: 0 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
