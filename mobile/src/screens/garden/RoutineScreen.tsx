import type { ReactElement } from 'react';
import { useSnapshot } from '../../api/snapshot';
import { RoutineForm } from '../../components/care/RoutineForm';
import { MissingBed } from '../../components/garden/MissingBed';
import { useRouteParams } from '../../navigation/useRouteParams';

export function RoutineScreen(): ReactElement {
  const { bedId } = useRouteParams<'Routine'>();
  const bed = useSnapshot(({ beds }) => beds.find(({ id }) => id === bedId));
  return bed ? <RoutineForm bed={bed} /> : <MissingBed />;
}
