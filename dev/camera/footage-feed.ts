import type { ImageSize } from '@capture-engine/contract';

import { createCenteredRect, type Feed } from './feed';
import { decodeAudio } from '../media/audio';
import { createFrameReader, drawFrame } from '../media/frame-reader';
import { loadDetector } from '../media/known-detections';
import { openVideo } from '../media/open-video';

export async function createFootageFeed(videoBytes: Uint8Array): Promise<Feed> {
  const { track, info } = await openVideo(videoBytes);

  /** The largest part of the footage that has the aspect ratio of `view`. */
  function getFrameSize(view: ImageSize): ImageSize {
    const scale = Math.min(info.width / view.width, info.height / view.height);
    return { width: Math.round(view.width * scale), height: Math.round(view.height * scale) };
  }

  return {
    durationMs: info.durationMs,
    audio: info.hasAudio ? { buffer: await decodeAudio(videoBytes), startMs: 0 } : null,
    getDetections: await loadDetector(videoBytes),
    getFrameSize,
    getViewport(view) {
      const { width, height } = getFrameSize(view);
      const magnification = Math.max(1, view.magnification);
      return createCenteredRect(
        width / info.width / magnification,
        height / info.height / magnification,
      );
    },
    createPainter() {
      const reader = createFrameReader(track);
      return {
        close: () => reader.close(),
        async paintFrame(context, viewport, tMs) {
          const frame = await reader.readFrame(tMs);
          drawFrame(
            context,
            frame,
            viewport,
            new DOMRect(0, 0, context.canvas.width, context.canvas.height),
          );
        },
      };
    },
  };
}
