import type { ReactElement } from 'react';
import { SPOT_ASSETS } from '../../../assets/illustrations/spots';
import { Illustration } from './Illustration';

const ASPECT_RATIO = 4 / 3;

export type SpotName = keyof typeof SPOT_ASSETS;

/** A small scene for an empty state, a journey step or a technique. */
export function SpotIllustration({ name, width }: { name: SpotName; width: number }): ReactElement {
  return <Illustration asset={SPOT_ASSETS[name]} width={width} height={width / ASPECT_RATIO} />;
}
