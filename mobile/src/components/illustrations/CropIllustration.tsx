import type { ReactElement } from 'react';
import { CROP_ASSETS } from '../../../assets/illustrations/crops';
import { Illustration } from './Illustration';

const ASSET_BY_CROP_ID: Record<string, number> = CROP_ASSETS;

export function CropIllustration({ cropId, size }: { cropId: string; size: number }): ReactElement {
  return <Illustration asset={ASSET_BY_CROP_ID[cropId]} width={size} />;
}
