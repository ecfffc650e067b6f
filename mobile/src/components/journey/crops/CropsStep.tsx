import { findJourneyBed } from '@plotling/core/journey/journeyBed';
import type { ReactElement } from 'react';
import { useSnapshot } from '../../../api/snapshot';
import { CropChooser } from './CropChooser';
import { CropsWithoutBed } from './CropsWithoutBed';

export function CropsStep(): ReactElement {
  const bed = useSnapshot(findJourneyBed);
  return bed ? <CropChooser bed={bed} /> : <CropsWithoutBed />;
}
