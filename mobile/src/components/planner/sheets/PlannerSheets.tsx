import type { ReactElement } from 'react';
import { CropSheet } from '../../crops/CropSheet';
import { usePlanner } from '../state/usePlanner';
import { AdviceSheet } from './AdviceSheet';
import { BedDetailsSheet } from './BedDetailsSheet';
import { CropPickerSheet } from './CropPickerSheet';
import { IssuesSheet } from './IssuesSheet';
import { MenuSheet } from './MenuSheet';
import { PlantSheet } from './PlantSheet';
import { RemovalSheet } from './RemovalSheet';
import { ShoppingListSheet } from './ShoppingListSheet';
import { StarterPlansSheet } from './StarterPlansSheet';

export function PlannerSheets(): ReactElement {
  const { subject, inspectedCropId, inspectCrop } = usePlanner().sheets;
  return (
    <>
      <MenuSheet />
      <BedDetailsSheet />
      <CropPickerSheet />
      {subject.plant && <PlantSheet plant={subject.plant} />}
      <IssuesSheet />
      <StarterPlansSheet />
      <ShoppingListSheet />
      <AdviceSheet />
      <RemovalSheet />
      <CropSheet cropId={inspectedCropId} onClose={() => inspectCrop(null)} />
    </>
  );
}
