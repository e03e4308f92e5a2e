import type { ImageSize, PreviewSource } from '@capture-engine/contract';

import { createControlsFilter, drawControlEffects } from './preview-effects';
import type { FakeCamera } from '../../test/fakes/camera/fake-camera';
import type { FeedPlayer } from '../camera/feed-player';
import { createViewPainter } from '../camera/view-painter';

function waitForAnimationFrame(): Promise<number> {
  return new Promise(requestAnimationFrame);
}

/** Gives the canvas the frame's aspect ratio and just enough pixels to cover its element. */
function resizeCanvas(canvas: HTMLCanvasElement, frame: ImageSize): void {
  const scale =
    devicePixelRatio *
    Math.max(canvas.clientWidth / frame.width, canvas.clientHeight / frame.height);
  const width = Math.ceil(frame.width * scale);
  const height = Math.ceil(frame.height * scale);
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
}

/** Paints the camera's picture on every second animation frame until `signal` aborts. */
export async function runPreview(
  canvas: HTMLCanvasElement,
  {
    camera,
    feedPlayer,
    source,
  }: { camera: FakeCamera; feedPlayer: FeedPlayer; source: PreviewSource },
  signal: AbortSignal,
): Promise<void> {
  const context = canvas.getContext('2d', { alpha: false });
  const painter = createViewPainter();
  while (context && !signal.aborted) {
    const view = camera.getView(source);
    if (view && canvas.clientWidth > 0) {
      resizeCanvas(canvas, view);
      await painter.paintView(
        context,
        feedPlayer.getFeed(view.position),
        view,
        feedPlayer.getTimeMs(),
      );
      canvas.style.scale = view.position === 'front' ? '-1 1' : '';
      if (source === 'primary') {
        canvas.style.filter = createControlsFilter(camera.getControls());
        drawControlEffects(context, camera.getControls());
      }
    }
    await waitForAnimationFrame();
    await waitForAnimationFrame();
  }
  await painter.close();
}
