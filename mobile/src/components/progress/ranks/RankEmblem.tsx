import { getRank } from '@plotling/core/progress/ranks';
import type { ReactElement } from 'react';
import { RANK_ASSETS } from '../../../../assets/illustrations/ranks';
import { Emblem, type EmblemProps } from '../Emblem';

export function RankEmblem({ rankNumber, ...props }: EmblemProps & { rankNumber: number }): ReactElement {
  return <Emblem asset={RANK_ASSETS[getRank(rankNumber).id]} {...props} />;
}
