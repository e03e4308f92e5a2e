import type { NormalizedRect, ThumbnailOptions } from '@capture-engine/contract';

import { createFrameReader } from './frame-reader';
import { openVideo } from './open-video';
import type { EncodedImage } from '../../test/fakes/media/media-backend';
import { createContext } from '../drawing/shapes';

/** Every photo is JPEG data whatever its extension, as browsers encode neither HEIF nor DNG. */
export function encodeImage(source: OffscreenCanvas): EncodedImage {
  const { width, height } = source;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(source, 0, 0);
  // Chromium's asynchronous encoders wait for idle time, which takes seconds beside a live preview.
  const [, base64 = ''] = canvas.toDataURL('image/jpeg').split(',');
  return {
    bytes: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)),
    width,
    height,
  };
}

/** Decodes a video's frame at `tMs`, or a photo when `tMs` is null. */
export async function decodeImage(bytes: Uint8Array, tMs: number | null): Promise<ImageBitmap> {
  if (tMs === null) return createImageBitmap(new Blob([bytes.slice()]));
  const { track, info } = await openVideo(bytes);
  const context = createContext(info.width, info.height);
  const reader = createFrameReader(track);
  try {
    (await reader.readFrame(tMs)).draw(context, 0, 0);
    return context.canvas.transferToImageBitmap();
  } finally {
    await reader.close();
  }
}

export async function cropPhoto(
  bytes: Uint8Array,
  cropRect: NormalizedRect,
): Promise<EncodedImage> {
  const image = await decodeImage(bytes, null);
  const context = createContext(
    Math.round(cropRect.width * image.width),
    Math.round(cropRect.height * image.height),
  );
  context.drawImage(
    image,
    -Math.round(cropRect.x * image.width),
    -Math.round(cropRect.y * image.height),
  );
  return encodeImage(context.canvas);
}

export async function createThumbnail(
  bytes: Uint8Array,
  options: ThumbnailOptions,
): Promise<Uint8Array> {
  const image = await decodeImage(bytes, options.tMs);
  const scale = Math.min(1, options.maxEdgePixels / Math.max(image.width, image.height));
  const context = createContext(Math.round(image.width * scale), Math.round(image.height * scale));
  context.drawImage(image, 0, 0, context.canvas.width, context.canvas.height);
  return encodeImage(context.canvas).bytes;
}
