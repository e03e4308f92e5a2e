import {
  addColorStops,
  type Context,
  fillEllipse,
  fillPath,
  type Point,
  strokePath,
} from './shapes';

// The extent that the ultra-wide lens sees in either orientation.
const LEFT = -900;
const RIGHT = 2500;
const TOP = -1600;
const BOTTOM = 2500;

const HORIZON_Y = 560;
const SUN: Point = [560, 420];

/** A repeatable pseudorandom number from 0 to 1. */
function computeNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 127.1) * 43758.5453) % 1;
}

function computeScatteredX(seed: number): number {
  return LEFT + computeNoise(seed) * (RIGHT - LEFT);
}

function computeShoreY(x: number): number {
  return 696 - 26 * (1 - Math.cos((x - 760) / 330)) + 4 * Math.sin(x / 90);
}

function fillBelowCurve(
  context: Context,
  fill: string | CanvasGradient,
  computeY: (x: number) => number,
): void {
  let svgPath = `M${LEFT} ${BOTTOM}`;
  for (let x = LEFT; x <= RIGHT; x += 5) svgPath += `L${x} ${computeY(x)}`;
  fillPath(context, fill, `${svgPath}V${BOTTOM}Z`);
}

function createFade(
  context: Context,
  topY: number,
  bottomY: number,
  colors: string[],
): CanvasGradient {
  return addColorStops(
    context.createLinearGradient(0, topY, 0, bottomY),
    colors.map((color, index) => [index / (colors.length - 1), color]),
  );
}

function drawSky(context: Context): void {
  const colors = ['#14163A', '#232357', '#43306E', '#8A4479', '#DB6470', '#FFB07A'];
  fillBelowCurve(context, createFade(context, -260, 520, colors), () => TOP);

  for (let index = 1; index <= 700; index++) {
    const y = TOP + computeNoise(index + 0.3) * (200 - TOP);
    const opacity = Math.min(0.8, (200 - y) / 260);
    const radius = 0.8 + 1.3 * computeNoise(index + 0.6);
    fillEllipse(context, `rgb(255 240 235 / ${opacity})`, [computeScatteredX(index), y], radius);
  }

  const glow = addColorStops(context.createRadialGradient(...SUN, 60, ...SUN, 430), [
    [0, '#FFD696A0'],
    [0.35, '#FFA07840'],
    [1, '#FF8C7800'],
  ]);
  fillEllipse(context, glow, SUN, 430);
  fillEllipse(context, '#FFE9B5', SUN, 72);
  strokePath(context, '#FFB4A030', 18, 'M190 268H430M290 284H560M1010 206H1260M1130 222H1400');
  strokePath(context, '#FFCDAA40', 11, 'M700 346H900M790 356H1010M-420 300H-120M1750 290H2050');
}

function drawMountains(context: Context): void {
  const computePeak = (phase: number): number => Math.asin(0.985 * Math.sin(phase));
  fillBelowCurve(
    context,
    createFade(context, 330, HORIZON_Y, ['#8C4A7E', '#D9737A']),
    (x) => 420 + 38 * computePeak(x / 150 - 2.2) + 13 * computePeak(x / 47 + 2.2),
  );
  fillBelowCurve(
    context,
    createFade(context, 420, HORIZON_Y, ['#4F3068', '#84457A']),
    (x) => 488 + 34 * computePeak(x / 235 - 1.2) + 8 * computePeak(x / 61),
  );
}

function drawLake(context: Context): void {
  const water = createFade(context, HORIZON_Y, 740, ['#F59B7C', '#C25F78', '#7A4076']);
  fillBelowCurve(context, water, () => HORIZON_Y);
  for (let row = 0; row < 9; row++) {
    const width = 70 + 120 * computeNoise(row + 2) - 6 * row;
    const color = `rgb(255 233 181 / ${0.8 - 0.08 * row})`;
    strokePath(context, color, 5, `M${SUN[0] - width / 2} ${HORIZON_Y + 10 + 15 * row}h${width}`);
  }
  for (let index = 1; index <= 60; index++) {
    const y = HORIZON_Y + 12 + 140 * computeNoise(index + 0.5);
    strokePath(context, '#FFD2BE26', 3, `M${computeScatteredX(index)} ${y}h${30 + index}`);
  }
}

function drawPine(context: Context, x: number, height: number): void {
  const baseY = computeShoreY(x) + 14;
  strokePath(context, '#221A3C', height / 26, `M${x} ${baseY}v${-height / 2}`);
  for (let tier = 0; tier < 6; tier++) {
    const halfWidth = height * (0.075 + 0.03 * tier);
    const depth = height * 0.26;
    const topY = baseY - height * (1 - 0.13 * tier);
    const rightSide = `q${halfWidth * 0.3} ${depth * 0.65} ${halfWidth} ${depth}`;
    const leftSide = `q${halfWidth * 0.7} ${-depth * 0.35} ${halfWidth} ${-depth}`;
    fillPath(context, '#221A3C', `M${x} ${topY}${rightSide}h${-2 * halfWidth}${leftSide}`);
  }
}

function drawShore(context: Context): void {
  fillBelowCurve(context, '#2F2249', computeShoreY);
  for (const x of [
    -760, -640, -430, -330, -120, 20, 104, 172, 1452, 1530, 1610, 1790, 1900, 2200,
  ]) {
    drawPine(context, x, 170 + 190 * computeNoise(x));
  }
  const trail = createFade(context, 720, 900, ['#654169', '#3F2C56']);
  fillBelowCurve(context, trail, (x) => 718 + 6 * Math.sin(x / 260));

  const computeVergeY = (x: number): number => 884 + 10 * Math.sin(x / 210 + 4);
  fillBelowCurve(context, '#221A3C', computeVergeY);
  for (let index = 1; index <= 70; index++) {
    const x = computeScatteredX(index + 0.2);
    const base = `M${x} ${computeVergeY(x) + 4}`;
    strokePath(context, '#221A3C', 3, `${base}q-2-14-11-21${base}q0-18 4-30${base}q4-12 14-17`);
  }
  fillBelowCurve(context, '#191430', (x) => 1010 + 44 * Math.sin(x / 270));
  fillBelowCurve(context, '#110E22', (x) => 1150 + 50 * Math.sin(x / 310 + 3.6));
}

/** Draws a lake at dusk, in scene units. */
export function drawLandscape(context: Context): void {
  drawSky(context);
  drawMountains(context);
  drawLake(context);
  drawShore(context);
}
