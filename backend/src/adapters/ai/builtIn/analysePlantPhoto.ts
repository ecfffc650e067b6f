import type { Finding, RetakeReason } from '@plotling/core/contracts/plantPhotos';
import { assessPlantHealth } from '@plotling/core/photos/assessPlantHealth';
import { classifyImage, hasSubject } from '../vision/classifyImage';
import { findQualityProblem } from '../vision/findQualityProblem';
import { measureLeaves } from '../vision/measureLeaves';
import { decodeCentreSquare } from '../vision/squareImage';

export interface PlantPhotoRequest {
  /** A JPEG image. */
  photo: Buffer;
  cropId: string;
  /** Leaf cover from 0 to 1 of this plant's earlier photos, newest first. */
  earlierLeafCovers: number[];
}

export type PlantPhotoAnalysis =
  | { isUsable: false; retakeReason: RetakeReason }
  | { isUsable: true; score: number; findings: Finding[]; leafCover: number };

export async function analysePlantPhoto({
  photo,
  cropId,
  earlierLeafCovers,
}: PlantPhotoRequest): Promise<PlantPhotoAnalysis> {
  const image = await decodeCentreSquare(photo);
  const qualityProblem = findQualityProblem(image);
  if (qualityProblem) return { isUsable: false, retakeReason: qualityProblem };

  const classification = await classifyImage(image);
  if (!hasSubject(classification, 'leaf')) return { isUsable: false, retakeReason: 'unrelated' };

  const measurements = measureLeaves(image);
  const health = assessPlantHealth({
    ...measurements,
    conditions: classification.conditions,
    cropIds: [cropId],
    earlierLeafCovers,
  });
  return { isUsable: true, ...health, leafCover: measurements.leafCover };
}
