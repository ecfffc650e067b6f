import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

// SCAFFOLD
export function BedPlannerScreen(): ReactElement {
  return <Screen header={<TabHeader title="BedPlanner" />}>{null}</Screen>;
}
