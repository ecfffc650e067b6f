import type { ReactElement } from 'react';
import { useSnapshot } from '../../api/snapshot';
import { BedDetail } from '../../components/garden/BedDetail';
import { MissingBed } from '../../components/garden/MissingBed';
import { useRouteParams } from '../../navigation/useRouteParams';

export function BedScreen(): ReactElement {
  const { bedId } = useRouteParams<'Bed'>();
  const bed = useSnapshot(({ beds }) => beds.find(({ id }) => id === bedId));
  return bed ? <BedDetail key={bedId} bed={bed} /> : <MissingBed />;
}
