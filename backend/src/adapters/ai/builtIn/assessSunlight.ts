import type { PhotoLight } from '@plotling/core/contracts/spots';
import { measureGroundLight, type GroundLight } from './measureGroundLight';

export interface SunlightRequest {
  /** JPEG images of the spot. */
  photos: Buffer[];
}

export interface SunlightAssessment {
  /** The light in each photo, in order. */
  photoLights: PhotoLight[];
}

const USABLE_BRIGHTNESS = { min: 25, max: 250 };

/** Sunlit ground gets at least 4 times the light of a shadow, which is 1.85 times after gamma encoding. */
const MINIMUM_SHADOW_CONTRAST = 1.85;
const MINIMUM_SUNLIT_BRIGHTNESS = 125;
const WARMTH_TOLERANCE = 0.05;
const MINIMUM_SUNLIT_SHARE = { direct: 0.4, dappled: 0.06 };

/** Open ground in full sun has no shadow to compare with, but is bright and warm all over. */
const OPEN_SUN_MINIMUM = { brightness: 150, warmth: 0.08 };

/** Blue sky lights a shadow, so a dark area that is warmer than the bright one is dark material, such as soil. */
function hasCastShadows({ bright, dark }: GroundLight): boolean {
  return (
    bright.brightness >= MINIMUM_SUNLIT_BRIGHTNESS &&
    bright.brightness >= dark.brightness * MINIMUM_SHADOW_CONTRAST &&
    bright.warmth >= dark.warmth - WARMTH_TOLERANCE
  );
}

function classifyLight(light: GroundLight): PhotoLight {
  const { brightness, warmth } = light.overall;
  if (brightness < USABLE_BRIGHTNESS.min || brightness > USABLE_BRIGHTNESS.max) return 'unusable';
  if (hasCastShadows(light)) {
    if (light.brightShare >= MINIMUM_SUNLIT_SHARE.direct) return 'direct';
    return light.brightShare >= MINIMUM_SUNLIT_SHARE.dappled ? 'dappled' : 'diffuse';
  }
  return brightness >= OPEN_SUN_MINIMUM.brightness && warmth >= OPEN_SUN_MINIMUM.warmth
    ? 'direct'
    : 'diffuse';
}

export async function assessSunlight({ photos }: SunlightRequest): Promise<SunlightAssessment> {
  const lights = await Promise.all(photos.map(measureGroundLight));
  return { photoLights: lights.map(classifyLight) };
}
