import sharp from 'sharp';

const BACKGROUND_COLOR = '#E9E4D8';
const LEAF_COLORS = { green: ['#6FAE4A', '#2F6B2C'], yellow: ['#E3D24A', '#B9A62E'] };
const LEAF_TRANSFORMS = [
  'translate(400 500) rotate(-55) scale(0.85)',
  'translate(400 500) rotate(55) scale(0.85)',
  'translate(400 480) scale(1.1)',
];
const HOLES = [
  [-45, -80],
  [40, -105],
  [-70, -150],
  [62, -175],
  [-28, -195],
  [25, -235],
  [-42, -262],
  [12, -310],
  [22, -50],
  [18, -150],
];

function drawLeaf(hasHoles: boolean) {
  const veins = [30, 85, 140, 195, 250].map((y) => {
    const length = 105 - y / 4;
    return `M0 ${-y}q${length / 2} -20 ${length} -75M0 ${-y}q${-length / 2} -20 ${-length} -75`;
  });
  const holes = HOLES.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="11" fill="${BACKGROUND_COLOR}"/>`);
  return `<path d="M0 0C-150 -40 -150 -260 0 -400C150 -260 150 -40 0 0" fill="url(#blade)"/>
    <path d="M0 60V-380${veins.join('')}" fill="none" stroke="#A9CF7C" stroke-width="2.5"/>${hasHoles ? holes.join('') : ''}`;
}

/** Returns a synthetic 4:3 JPEG of leaves on a pale background. `blurSigma` is in pixels. */
export function createLeafPhoto({
  width = 800,
  isYellow = false,
  hasHoles = false,
  blurSigma = 0,
  brightness = 1,
} = {}) {
  const [lightColor, darkColor] = LEAF_COLORS[isYellow ? 'yellow' : 'green'];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 800 600">
    <linearGradient id="blade"><stop stop-color="${lightColor}"/><stop offset="1" stop-color="${darkColor}"/></linearGradient>
    <rect width="800" height="600" fill="${BACKGROUND_COLOR}"/>
    ${LEAF_TRANSFORMS.map((transform) => `<g transform="${transform}">${drawLeaf(hasHoles)}</g>`).join('')}
  </svg>`;
  return sharp(Buffer.from(svg))
    .blur(blurSigma || false)
    .linear(brightness)
    .jpeg({ quality: 85 })
    .toBuffer();
}
