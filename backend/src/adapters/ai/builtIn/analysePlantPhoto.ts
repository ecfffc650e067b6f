export interface PlantPhotoRequest {
  /** A JPEG image. */
  photo: Buffer;
  cropId: string;
  /** Leaf cover from 0 to 1 of this plant's earlier photos, newest first. */
  earlierLeafCovers: number[];
}

export type PlantPhotoAnalysis =
  | { isUsable: false; retakeReason: 'dark' | 'blurred' | 'unrelated' }
  | { isUsable: true; score: number; findings: { code: string; confidence: number }[]; leafCover: number };

// SCAFFOLD
export async function analysePlantPhoto(_request: PlantPhotoRequest): Promise<PlantPhotoAnalysis> {
  throw new Error('analysePlantPhoto is not implemented');
}
