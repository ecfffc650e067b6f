import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

// SCAFFOLD
export function CoachScreen(): ReactElement {
  return <Screen header={<TabHeader title="Coach" />}>{null}</Screen>;
}
