import { findNextOutdoorWindow } from '@plotling/core/calendar/plantingWindows';
import type { Crop } from '@plotling/core/catalogue/cropSchema';
import type { ReactElement } from 'react';
import { useClimate } from '../../api/snapshot';
import { useToday } from '../../hooks/useToday';
import { CropTile } from '../illustrations/CropTile';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { describeWindow } from './describeWindow';
import { SowKindLabel } from './SowKindLabel';
import { UnsuitableBanner } from './UnsuitableBanner';
import { YearBar } from './YearBar';

/** Shows when `crop` can next go into a bed. */
export function CropTiming({ crop }: { crop: Crop }): ReactElement {
  const today = useToday();
  const window = findNextOutdoorWindow(crop, useClimate(), today);

  if (!window) return <UnsuitableBanner crop={crop} />;
  return (
    <Row gap="md">
      <CropTile cropId={crop.id} />
      <Column fill gap="xs">
        <SowKindLabel kind={window.kind} text={describeWindow(window, today)} />
        <YearBar cropId={crop.id} />
      </Column>
    </Row>
  );
}
