import type { ReactElement } from 'react';
import { SCENE_ASSETS } from '../../../assets/illustrations/scenes';
import { Illustration } from './Illustration';

export function Logo({ size }: { size: number }): ReactElement {
  return <Illustration asset={SCENE_ASSETS.logo} width={size} />;
}
