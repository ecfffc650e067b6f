export interface SunlightRequest {
  /** JPEG images of the spot. */
  photos: Buffer[];
}

export interface SunlightAssessment {
  /** The light in each photo, in order: direct sun, patches of sun in shade, no direct sun, or too dark to judge. */
  photoLights: ('direct' | 'dappled' | 'diffuse' | 'unusable')[];
}

// SCAFFOLD
export async function assessSunlight(_request: SunlightRequest): Promise<SunlightAssessment> {
  throw new Error('assessSunlight is not implemented');
}
