import { EncodedPacketSink, VideoSample } from 'mediabunny';

import { clampNumber } from '@/domain/clamp-number';

import { createFrameReader, type FrameReader } from './frame-reader';
import { decodeImage } from './images';
import { openVideo } from './open-video';

export interface LayerSource extends FrameReader {
  /** In increasing order. */
  frameTimesMs: number[];
}

export async function openVideoSource(bytes: Uint8Array): Promise<LayerSource> {
  const { track } = await openVideo(bytes);
  const frameTimesMs: number[] = [];
  const packets = new EncodedPacketSink(track).packets(undefined, undefined, {
    metadataOnly: true,
  });
  for await (const packet of packets) frameTimesMs.push(packet.timestamp * 1000);
  frameTimesMs.sort((first, second) => first - second);
  return { ...createFrameReader(track), frameTimesMs };
}

export function openImageSequenceSource(images: Uint8Array[], fps: number): LayerSource {
  let frame: VideoSample | undefined;
  return {
    frameTimesMs: images.map((_, index) => (index * 1000) / fps),
    async readFrame(tMs) {
      const bytes = images[clampNumber(Math.round((tMs * fps) / 1000), 0, images.length - 1)];
      if (!bytes) throw new Error('The image sequence is empty');
      frame?.close();
      frame = new VideoSample(await decodeImage(bytes, null), { timestamp: tMs / 1000 });
      return frame;
    },
    close() {
      frame?.close();
      return Promise.resolve();
    },
  };
}
