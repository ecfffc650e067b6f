import sharp from 'sharp';

const COLORS = {
  blueSky: '#8EC5F0',
  cloud: '#E4E7EA',
  sunlitGrass: '#A5BE52',
  shadedGrass: '#2B4636',
  overcastGrass: '#5E7A4C',
};

function drawGround(skyColor, groundColor) {
  return `<rect width="480" height="480" fill="${skyColor}"/><rect y="150" width="480" height="330" fill="${groundColor}"/>`;
}

function drawRepeated(count, drawShape) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

const FENCE_SHADOWS = drawRepeated(
  6,
  (index) => `<path d="M${index * 90} 150h44l-50 170h-44z" fill="${COLORS.shadedGrass}"/>`,
);
const SUN_PATCHES = drawRepeated(
  8,
  (index) =>
    `<ellipse cx="${40 + index * 57}" cy="${200 + ((index * 97) % 240)}" rx="42" ry="26" fill="${COLORS.sunlitGrass}"/>`,
);

const SCENES = {
  sunWithShadows: drawGround(COLORS.blueSky, COLORS.sunlitGrass) + FENCE_SHADOWS,
  openSun: drawGround(COLORS.blueSky, COLORS.sunlitGrass),
  sunThroughTree: drawGround(COLORS.blueSky, COLORS.shadedGrass) + SUN_PATCHES,
  shadeUnderBlueSky: drawGround(COLORS.blueSky, COLORS.shadedGrass),
  overcast: drawGround(COLORS.cloud, COLORS.overcastGrass),
  overcastPavingAndSoil: `${drawGround(COLORS.cloud, '#4A3526')}<rect y="300" width="480" height="180" fill="#B4B4B0"/>`,
  night: drawGround('#0A0E18', '#080A08'),
  overexposed: drawGround('#FFFFFF', '#FFFFFF'),
};

/** Returns a synthetic JPEG of a garden spot. `sceneName` is a key of `SCENES`. */
export function createSpotPhoto(sceneName) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480">${SCENES[sceneName]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
