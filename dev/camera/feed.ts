import type { Detection, ImageSize, NormalizedRect } from '@capture-engine/contract';

import type { CameraView } from '../../test/fakes/media/media-backend';
import type { Context } from '../drawing/shapes';
import type { AudioClip } from '../media/audio';

const MIN_VISIBLE_WIDTH_FRACTION = 0.4;

export interface FeedPainter {
  /** Fills the canvas with the `viewport` of the feed's frame at `tMs`. Calls must not overlap. */
  paintFrame(context: Context, viewport: NormalizedRect, tMs: number): Promise<void> | void;
  close?(): Promise<void>;
}

/** What a camera is pointed at: a drawn scene or a video file. */
export interface Feed {
  /** `Infinity` for a drawn scene. */
  durationMs: number;
  audio: AudioClip | null;
  getFrameSize(view: CameraView): ImageSize;
  /** Returns the part of the feed that `view` sees. It can extend beyond a drawn scene's frame. */
  getViewport(view: CameraView): NormalizedRect;
  getDetections(tMs: number): Detection[];
  createPainter(): FeedPainter;
}

export function createCenteredRect(width: number, height: number): NormalizedRect {
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** Returns the feed's detections in the coordinates of `view`, clipped to its frame. */
export function detectInView(feed: Feed, view: CameraView, tMs: number): Detection[] {
  const viewport = feed.getViewport(view);
  return feed.getDetections(tMs).flatMap((detection) => {
    const x = Math.max(0, (detection.x - viewport.x) / viewport.width);
    const y = Math.max(0, (detection.y - viewport.y) / viewport.height);
    const width = Math.min(1, (detection.x + detection.width - viewport.x) / viewport.width) - x;
    const height = Math.min(1, (detection.y + detection.height - viewport.y) / viewport.height) - y;
    const isVisible =
      height > 0 && width * viewport.width >= MIN_VISIBLE_WIDTH_FRACTION * detection.width;
    return isVisible ? [{ ...detection, x, y, width, height }] : [];
  });
}
