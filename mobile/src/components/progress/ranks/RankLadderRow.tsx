import { getRank, getRankNumber } from '@plotling/core/progress/ranks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../../theme/spacing';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { RankEmblem } from './RankEmblem';

export function RankLadderRow({ rankNumber, xp }: { rankNumber: number; xp: number }): ReactElement {
  const { t } = useTranslation('progress');
  const { name, minimumXp } = getRank(rankNumber);
  const isLocked = xp < minimumXp;
  const isCurrent = rankNumber === getRankNumber(xp);
  const status = isLocked ? t('ranks.xpToGo', { amount: minimumXp - xp }) : t('ranks.reached');
  return (
    <ListRow
      title={name}
      subtitle={t('xp', { amount: minimumXp })}
      leading={<RankEmblem rankNumber={rankNumber} size={sizes.control} isLocked={isLocked} />}
      value={isCurrent ? undefined : status}
      trailing={isCurrent && <Tag label={t('ranks.current')} icon="leaf" />}
    />
  );
}
