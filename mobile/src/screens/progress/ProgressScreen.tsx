import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';

// SCAFFOLD
export function ProgressScreen(): ReactElement {
  return <Screen header={<TabHeader title="Progress" />}>{null}</Screen>;
}
