import { type InputVideoTrack, type VideoSample, VideoSampleSink } from 'mediabunny';

import type { NormalizedRect } from '@capture-engine/contract';

import type { Context } from '../drawing/shapes';

/** A later frame is reached sooner by seeking than by decoding every frame before it. */
const MAX_SEQUENTIAL_GAP_SEC = 2;
/** Containers round timestamps. */
const TIMESTAMP_TOLERANCE_SEC = 0.001;

export interface FrameReader {
  /**
   * Resolves with the frame shown at `tMs`, which stays valid until the next call. The first and
   * last frames are held outside the video.
   */
  readFrame(tMs: number): Promise<VideoSample>;
  close(): Promise<void>;
}

/** Decodes each frame once when it is read in increasing time. */
export function createFrameReader(track: InputVideoTrack): FrameReader {
  const sink = new VideoSampleSink(track);
  let samples: AsyncGenerator<VideoSample, void> | undefined;
  let currentFrame: VideoSample | undefined;
  let nextFrame: VideoSample | undefined;
  let previousTimeSec = Infinity;

  async function decodeFrame(): Promise<VideoSample | undefined> {
    const result = await samples?.next();
    return result?.done ? undefined : result?.value;
  }

  async function closeDecoder(): Promise<void> {
    currentFrame?.close();
    nextFrame?.close();
    await samples?.return();
  }

  async function seekTo(timeSec: number): Promise<void> {
    await closeDecoder();
    samples = sink.samples(timeSec);
    currentFrame = await decodeFrame();
    nextFrame = await decodeFrame();
  }

  return {
    close: closeDecoder,
    async readFrame(tMs) {
      const timeSec = Math.max(0, tMs / 1000) + TIMESTAMP_TOLERANCE_SEC;
      const gapSec = timeSec - previousTimeSec;
      if (gapSec < 0 || gapSec > MAX_SEQUENTIAL_GAP_SEC) await seekTo(timeSec);
      previousTimeSec = timeSec;
      while (nextFrame && nextFrame.timestamp <= timeSec) {
        currentFrame?.close();
        currentFrame = nextFrame;
        nextFrame = await decodeFrame();
      }
      if (!currentFrame) throw new Error(`No video frame at tMs=${tMs}`);
      return currentFrame;
    },
  };
}

/** Draws the `source` part of `frame` to `destination`, which is in pixels. */
export function drawFrame(
  context: Context,
  frame: VideoSample,
  source: NormalizedRect,
  destination: DOMRect,
): void {
  frame.draw(
    context,
    source.x * frame.displayWidth,
    source.y * frame.displayHeight,
    source.width * frame.displayWidth,
    source.height * frame.displayHeight,
    destination.x,
    destination.y,
    destination.width,
    destination.height,
  );
}
