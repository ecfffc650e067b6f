import { mapPixels, type SquareImage } from './squareImage';

const MINIMUM_LIT_LUMINANCE = 55;
const MINIMUM_LIT_SHARE = 0.05;
const MINIMUM_SHARPNESS = 0.1;

/** The luminance difference that rounding and JPEG noise can cause. */
const NOISE_LEVEL = 3;

/**
 * Returns the energy of the second differences relative to that of the first differences. The ratio
 * falls as edges widen, and plain areas do not affect it.
 */
function measureSharpness(
  luminances: Uint8Array,
  side: number,
  direction: 'horizontal' | 'vertical',
): number {
  const stride = direction === 'horizontal' ? 1 : side;
  let gradientEnergy = 0;
  let curvatureEnergy = 0;
  for (let y = 1; y < side - 1; y++) {
    for (let x = 1; x < side - 1; x++) {
      const index = y * side + x;
      const luminance = luminances[index] ?? 0;
      const gradient = luminance - (luminances[index - stride] ?? 0);
      const nextGradient = (luminances[index + stride] ?? 0) - luminance;
      const curvature = Math.max(0, Math.abs(nextGradient - gradient) - NOISE_LEVEL);
      gradientEnergy += gradient * gradient;
      curvatureEnergy += curvature * curvature;
    }
  }
  return gradientEnergy === 0 ? 0 : curvatureEnergy / gradientEnergy;
}

function measureLitShare(luminances: Uint8Array): number {
  let litCount = 0;
  for (const luminance of luminances) if (luminance >= MINIMUM_LIT_LUMINANCE) litCount++;
  return litCount / luminances.length;
}

export function findQualityProblem(image: SquareImage): 'dark' | 'blurred' | null {
  const luminances = mapPixels(image, (red, green, blue) => 0.299 * red + 0.587 * green + 0.114 * blue);
  if (measureLitShare(luminances) < MINIMUM_LIT_SHARE) return 'dark';

  // Camera shake blurs one direction only.
  const sharpness = Math.min(
    measureSharpness(luminances, image.side, 'horizontal'),
    measureSharpness(luminances, image.side, 'vertical'),
  );
  return sharpness < MINIMUM_SHARPNESS ? 'blurred' : null;
}
