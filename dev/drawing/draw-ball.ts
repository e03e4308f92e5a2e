import { type Context, fillEllipse, fillPath, SCENE_HEIGHT, SCENE_WIDTH } from './shapes';
import type { Subject } from '../../test/fakes/scenes';

/** Draws a rolling beach ball in scene units. */
export function drawBall(context: Context, { box, rowColors }: Subject): void {
  const radius = (box.height * SCENE_HEIGHT) / 2;
  const centerX = (box.x + box.width / 2) * SCENE_WIDTH;
  context.save();
  context.translate(centerX, box.y * SCENE_HEIGHT + radius);
  context.scale(radius, radius);
  fillEllipse(context, '#140E2859', [0, 1], 1, 0.16);
  context.rotate(centerX / radius);
  fillEllipse(context, `rgb(${rowColors[0].join(' ')})`, [0, 0], 1);
  fillPath(
    context,
    '#F0566A',
    'M0-1C-1-.6-1 .6 0 1C-.4 .5-.4-.5 0-1C1-.6 1 .6 0 1C.4 .5 .4-.5 0-1Z',
  );
  context.restore();
}
