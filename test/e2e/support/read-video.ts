import type { Page } from '@playwright/test';

import type { Rgb } from '../../fakes/scenes';

const SAMPLE_WIDTH = 108;
const MAX_CHANNEL_DIFFERENCE = 40;
const MIN_AREA_FRACTION = 0.002;

/** A downscaled frame. */
export interface Frame {
  tMs: number;
  rgba: Uint8ClampedArray;
}

interface Video {
  width: number;
  height: number;
  durationMs: number;
  frames: Frame[];
}

/** Decodes a file with the browser's own player, which shares no code with the file's writer. */
export function readVideo(
  page: Page,
  uri: string,
  frameTimesMs: number[] = [],
  sampleWidth = SAMPLE_WIDTH,
): Promise<Video> {
  return page.evaluate(
    async ({ uri, frameTimesMs, sampleWidth }) => {
      const video = document.createElement('video');
      const waitForEvent = (eventName: string) =>
        new Promise((resolve, reject) => {
          video.addEventListener(eventName, resolve, { once: true });
          video.onerror = () => reject(new Error(`uri=${uri} is not playable`));
        });
      video.src = window.dev.services.getObjectUrl(uri);
      await waitForEvent('loadeddata');

      const { videoWidth: width, videoHeight: height } = video;
      const sampleHeight = Math.round((sampleWidth * height) / width);
      const context = new OffscreenCanvas(sampleWidth, sampleHeight).getContext('2d')!;
      const frames = [];
      for (const tMs of frameTimesMs) {
        video.currentTime = tMs / 1000;
        await waitForEvent('seeked');
        context.drawImage(video, 0, 0, sampleWidth, sampleHeight);
        frames.push({ tMs, rgba: context.getImageData(0, 0, sampleWidth, sampleHeight).data });
      }
      return { width, height, durationMs: video.duration * 1000, frames };
    },
    { uri, frameTimesMs, sampleWidth },
  );
}

/** Returns the mean x, from 0 to 1, of the pixels close to `color`; null when there are too few. */
export function findColorCenterX({ rgba }: Frame, color: Rgb): number | null {
  const pixelCount = rgba.length / 4;
  let matchCount = 0;
  let sumX = 0;
  for (let index = 0; index < pixelCount; index++) {
    const isMatch = color.every(
      (value, channel) => Math.abs(rgba[4 * index + channel]! - value) <= MAX_CHANNEL_DIFFERENCE,
    );
    if (!isMatch) continue;
    matchCount += 1;
    sumX += ((index % SAMPLE_WIDTH) + 0.5) / SAMPLE_WIDTH;
  }
  return matchCount < MIN_AREA_FRACTION * pixelCount ? null : sumX / matchCount;
}

export function listTimesMs(startMs: number, endMs: number, stepMs: number): number[] {
  return Array.from(
    { length: Math.floor((endMs - startMs) / stepMs) + 1 },
    (_, index) => startMs + index * stepMs,
  );
}
