import {
  type Context,
  fillEllipse,
  fillPath,
  SCENE_HEIGHT,
  SCENE_WIDTH,
  strokePath,
} from './shapes';
import type { Rgb, Subject } from '../../test/fakes/scenes';

// A figure faces right and is 100 units tall, with the origin at the top of its head.
const FIGURE_HEIGHT = 100;
const HIP_Y = 51;
const LEG_SEGMENT_LENGTH = 23;
const STRIDE_LENGTH = 62;
const FULL_SWING_VELOCITY = 0.03;

const SHORT_HAIR = 'M5.9 5.2C8 1 3-1-1 0C-7 0-7.6 7-4.4 11.6L-2.2 8L-.2 8.4L.8 5Q3 5.8 5.9 5.2Z';
const PONYTAIL =
  'M6 5.6C6-1-3-1.6-5.4 3C-11 0-11 9-13.5 16C-8 15-7 10-6 7Q-6 11-3.6 12.4C-1 10 1 8 2.6 4.2Z';
const PONYTAIL_MIN_HEIGHT = 0.6;

function shadeColor(color: Rgb, gain: number): string {
  return `rgb(${color.map((value) => value * gain).join(' ')})`;
}

/** Draws a tapered segment downwards, and moves the origin to its end. Positive angles swing forwards. */
function drawSegment(
  context: Context,
  color: string,
  angle: number,
  length: number,
  [topRadius, bottomRadius]: [number, number],
): void {
  context.rotate(-angle);
  const top = `M${-topRadius} 0A1 1 0 0 1 ${topRadius} 0`;
  const bottom = `L${bottomRadius} ${length}A1 1 0 0 1 ${-bottomRadius} ${length}Z`;
  fillPath(context, color, top + bottom);
  context.translate(0, length);
}

function drawLeg(
  context: Context,
  trousers: Rgb,
  isNear: boolean,
  phase: number,
  swing: number,
): void {
  const color = shadeColor(trousers, isNear ? 1 : 0.7);
  const stanceAngle = (1 - swing) * (isNear ? -0.05 : 0.08);
  const hipAngle = stanceAngle + swing * (0.1 + 0.34 * Math.sin(phase));
  const kneeAngle = -swing * (0.1 + 0.8 * Math.max(0, Math.cos(phase + 0.5)) ** 2);
  context.save();
  context.translate(0, HIP_Y);
  drawSegment(context, color, hipAngle, LEG_SEGMENT_LENGTH, [5.6, 3.7]);
  drawSegment(context, color, kneeAngle, LEG_SEGMENT_LENGTH - 1, [3.7, 2.4]);
  fillPath(context, isNear ? '#F6E7E0' : '#BFA9B8', 'M-2.8 0H2.4Q8.8 1.6 8.6 4.2H-3.2Z');
  context.restore();
}

function drawArm(context: Context, sleeveColor: string, skinColor: string, angle: number): void {
  context.save();
  context.translate(-0.6, 22.5);
  drawSegment(context, sleeveColor, angle - 0.08, 15, [3.7, 3]);
  context.rotate(-0.34 - 0.7 * Math.max(0, angle));
  fillEllipse(context, skinColor, [0, 16], 2, 2.9);
  drawSegment(context, sleeveColor, 0, 12, [3, 2.3]);
  context.restore();
}

function drawHead(context: Context, skin: Rgb, hairPath: string): void {
  strokePath(context, shadeColor(skin, 0.95), 4.4, 'M0 11L-.4 17');
  fillPath(context, shadeColor(skin, 1.15), 'M-5 6C-5 0 5.6 0 5.6 6L7 9.4L5.7 10C5.8 16-5 15-5 6Z');
  fillPath(context, '#1E1228', hairPath);
  fillEllipse(context, shadeColor(skin, 0.95), [-0.9, 8.6], 1.1, 1.5);
  fillEllipse(context, '#221A3C', [3.7, 7.4], 0.55, 0.7);
  strokePath(context, '#7A3A3C', 0.4, 'M3.4 11.2Q4.3 11.9 5.2 11.5');
}

/** Draws a person in scene units. `velocityX` is in frame widths per second. */
export function drawWalker(context: Context, { box, rowColors }: Subject, velocityX: number): void {
  const [skin, jacket, trousers] = rowColors;
  const scale = (box.height * SCENE_HEIGHT) / FIGURE_HEIGHT;
  const centerX = (box.x + box.width / 2) * SCENE_WIDTH;
  const direction = Math.sign(velocityX) || (centerX > SCENE_WIDTH / 2 ? -1 : 1);
  const swing = Math.min(1, Math.abs(velocityX) / FULL_SWING_VELOCITY);
  // The phase follows the distance walked, so the feet do not slide.
  const phase = (2 * Math.PI * direction * centerX) / (STRIDE_LENGTH * scale);
  const armAngle = 0.4 * swing * Math.sin(phase);

  context.save();
  context.translate(centerX, box.y * SCENE_HEIGHT);
  context.scale(direction * scale, scale);
  fillEllipse(context, '#140E2859', [1, FIGURE_HEIGHT], 14 + 7 * swing, 2);
  context.translate(0, 1.6 * swing * Math.sin(phase) ** 2);
  drawArm(context, shadeColor(jacket, 0.62), shadeColor(skin, 0.95), armAngle);
  drawLeg(context, trousers, false, phase + Math.PI, swing);
  drawLeg(context, trousers, true, phase, swing);
  drawHead(context, skin, box.height > PONYTAIL_MIN_HEIGHT ? PONYTAIL : SHORT_HAIR);
  fillPath(context, '#2B2452', 'M-5 20C-13 19-15 27-14.5 38Q-14 43-6 42Z');
  fillPath(
    context,
    shadeColor(jacket, 1),
    'M-3.6 15.4L2.8 17C8 22 8 30 7.2 38L7.6 53Q0 55.5-7.4 53C-6 42-10 25-3.6 15.4Z',
  );
  strokePath(
    context,
    shadeColor(jacket, 0.84),
    2.2,
    'M-6.5 52.8Q0 54.8 6.7 52.8M-3.8 15.8L2.6 17.6',
  );
  drawArm(context, shadeColor(jacket, 0.84), shadeColor(skin, 1.15), -armAngle);
  context.restore();
}
