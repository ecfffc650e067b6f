import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

// SCAFFOLD
export function PlantScreen(): ReactElement {
  return <Screen header={<TabHeader title="Plant" />}>{null}</Screen>;
}
