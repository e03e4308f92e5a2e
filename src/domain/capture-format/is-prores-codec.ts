import type { ProResCodec, VideoCodec } from '@capture-engine/contract';

export function isProResCodec(codec: VideoCodec): codec is ProResCodec {
  return codec.startsWith('prores');
}
