import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BedPlanner } from '../../components/planner/BedPlanner';
import { useRouteParams } from '../../navigation/useRouteParams';

export function BedPlannerScreen(): ReactElement {
  const navigation = useNavigation();
  const { bedId } = useRouteParams<'BedPlanner'>();
  return <BedPlanner bedId={bedId} onSaved={() => navigation.goBack()} />;
}
