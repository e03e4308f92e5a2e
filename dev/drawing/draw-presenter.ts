import type { Detection } from '@capture-engine/contract';

import {
  addColorStops,
  type Context,
  fillEllipse,
  fillPath,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  strokePath,
} from './shapes';

const SKIN = '#C98560';
const SKIN_SHADE = '#A9684C';
const HAIR = '#1B1226';
const FACE = { top: 230, width: 270, height: 330 };

function computeCenterX(tMs: number): number {
  return SCENE_WIDTH / 2 + 16 * Math.sin(tMs / 1100);
}

export function getPresenterDetections(tMs: number): Detection[] {
  return [
    {
      kind: 'face',
      x: (computeCenterX(tMs) - FACE.width / 2) / SCENE_WIDTH,
      y: FACE.top / SCENE_HEIGHT,
      width: FACE.width / SCENE_WIDTH,
      height: FACE.height / SCENE_HEIGHT,
      confidence: 0.95,
    },
  ];
}

/** Draws a blue wall with string lights, in scene units. */
export function drawStudio(context: Context): void {
  const wall = addColorStops(context.createRadialGradient(800, 460, 120, 800, 460, 1100), [
    [0, '#3C86A8'],
    [0.5, '#214B78'],
    [1, '#121C40'],
  ]);
  fillEllipse(context, wall, [800, 450], 3000);
  const computeWireY = (x: number): number => 60 + 150 * Math.abs(Math.sin((Math.PI * x) / 800));
  let wirePath = `M0 ${computeWireY(0)}`;
  for (let x = 0; x <= SCENE_WIDTH; x += 10) wirePath += `L${x} ${computeWireY(x)}`;
  strokePath(context, '#101833', 3, wirePath);
  for (let x = 50; x < SCENE_WIDTH; x += 100) {
    const y = computeWireY(x) + 13;
    const glow = addColorStops(context.createRadialGradient(x, y, 6, x, y, 52), [
      [0, '#FFD69680'],
      [1, '#FFD69600'],
    ]);
    fillEllipse(context, glow, [x, y], 52);
    fillEllipse(context, '#FFE9B5', [x, y], 10, 12);
  }
}

function drawFace(context: Context, tMs: number): void {
  const isBlinking = tMs % 3700 > 3580;
  const mouthDepth = 34 + 12 * Math.sin(tMs / 95) * Math.sin(tMs / 410);
  for (const side of [-1, 1]) {
    fillEllipse(context, SKIN_SHADE, [side * 133, 408], 20, 30);
    strokePath(context, '#FFD27A', 6, `M${side * 138} 436a17 24 0 1 0 .1 0`);
  }
  fillPath(
    context,
    SKIN,
    'M-132 370C-132 190 132 190 132 370C132 490 70 560 0 560S-132 490-132 370Z',
  );
  fillPath(context, HAIR, 'M-145 385C-170 150 170 150 145 385Q118 300 44 268Q-100 280-145 385Z');
  for (const side of [-1, 1]) {
    fillEllipse(context, '#DB647038', [side * 80, 446], 28, 19);
    fillEllipse(context, HAIR, [side * 54, 390], 12, isBlinking ? 2 : 15);
    if (!isBlinking) fillEllipse(context, '#FFFFFF', [side * 54 + 4, 385], 3.5);
    strokePath(context, HAIR, 8, `M${side * 32} 351Q${side * 58} 336 ${side * 84} 353`);
  }
  strokePath(context, SKIN_SHADE, 7, 'M-17 444Q0 458 17 444');
  fillPath(
    context,
    '#5E2230',
    `M-44 482C-30 ${488 + mouthDepth} 30 ${488 + mouthDepth} 44 482Q0 488-44 482Z`,
  );
  fillPath(context, '#FFF6EE', 'M-36 484Q0 489 36 484Q32 496 0 497Q-32 496-36 484Z');
}

/** Draws a person who speaks to the lens, head and shoulders, in scene units. */
export function drawPresenter(context: Context, tMs: number): void {
  context.save();
  context.translate(computeCenterX(tMs), 0);
  for (let index = 0; index < 14; index++) {
    const angle = (2 * Math.PI * index) / 14;
    fillEllipse(context, HAIR, [148 * Math.cos(angle), 345 + 148 * Math.sin(angle)], 72);
  }
  fillPath(
    context,
    '#F4B942',
    'M-70 606C-250 640-300 690-322 900L-350 1400H350L322 900C300 690 250 640 70 606Z',
  );
  strokePath(context, '#D6932F', 8, 'M-212 810L-226 1400M212 810L226 1400');
  fillPath(context, SKIN_SHADE, 'M-54 500V590L-78 612C-60 700 60 700 78 612L54 590V500Z');
  strokePath(context, '#D6932F', 20, 'M-80 616C-60 702 60 702 80 616');
  drawFace(context, tMs);
  context.restore();
}
