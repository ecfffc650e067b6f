import type { ReactElement } from 'react';
import { BADGE_ASSETS } from '../../../assets/illustrations/badges';
import { Emblem, type EmblemProps } from './Emblem';

const ASSET_BY_BADGE_ID: Record<string, number> = BADGE_ASSETS;

export function BadgeEmblem({ badgeId, ...props }: EmblemProps & { badgeId: string }): ReactElement {
  return <Emblem asset={ASSET_BY_BADGE_ID[badgeId]} {...props} />;
}
