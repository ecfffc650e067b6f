import type { PlantCondition } from '@plotling/core/care/plantCondition';
import { getCropIds } from '@plotling/core/care/plantCycle';
import { getCrop } from '@plotling/core/catalogue/crops';
import type { Plant } from '@plotling/core/contracts/plants';
import { getFixedT } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { EVENT_STYLES } from '../../theme/eventStyles';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import type { BedStatus } from './useBedStatus';

type TagProps = ComponentProps<typeof Tag>;

const t = getFixedT(null, 'garden');

function findPlants({ plantStatuses }: BedStatus, condition: PlantCondition): Plant[] {
  return plantStatuses.filter((status) => status.condition === condition).map(({ plant }) => plant);
}

function getNeedTags(status: BedStatus): TagProps[] {
  const tags: TagProps[] = status.dueTypes.map((type) => ({
    ...EVENT_STYLES[type],
    label: t(`needs.${type}`),
  }));
  const [readyCropId, ...otherReadyCropIds] = getCropIds(findPlants(status, 'mature'));
  if (readyCropId) {
    const label =
      otherReadyCropIds.length > 0
        ? t('status.readyCrops', { count: otherReadyCropIds.length + 1 })
        : t('status.readyCrop', { crop: getCrop(readyCropId).name });
    tags.unshift({ ...EVENT_STYLES.harvest, label });
  }
  const plannedCount = findPlants(status, 'planned').length;
  if (plannedCount > 0)
    tags.push({ icon: 'time-outline', label: t('status.planned', { count: plannedCount }) });
  return tags;
}

function getIdleTag({ plantStatuses, hasRoutine, isPaused }: BedStatus): TagProps {
  if (plantStatuses.length === 0) return { icon: 'grid-outline', label: t('status.empty') };
  if (isPaused || plantStatuses.every(({ condition }) => condition === 'dormant'))
    return { icon: 'moon', tone: 'info', label: t('status.dormant') };
  return hasRoutine
    ? { icon: 'checkmark', label: t('status.caredFor') }
    : { icon: 'repeat', tone: 'warning', label: t('status.noRoutine') };
}

export function BedTags({ status }: { status: BedStatus }): ReactElement {
  const needTags = getNeedTags(status);
  return (
    <Row wrap>
      {(needTags.length > 0 ? needTags : [getIdleTag(status)]).map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
