import type { ColorProfile, VideoCodec } from '@capture-engine/contract';

import { isProResCodec } from './is-prores-codec';

interface EncodedFormat {
  width: number;
  height: number;
  fps: number;
  codec: VideoCodec;
  colorProfile: ColorProfile;
}

const REFERENCE_PIXEL_RATE = 1920 * 1080 * 30;

/** Typical bits per second at `REFERENCE_PIXEL_RATE`. */
const REFERENCE_BIT_RATES: Record<VideoCodec, number> = {
  hevc: 8_500_000,
  h264: 16_000_000,
  prores_proxy: 45_000_000,
  prores_lt: 102_000_000,
  prores_422: 147_000_000,
  prores_hq: 220_000_000,
};

/** Inter-frame codecs need about three times the bits for four times the pixels. */
const INTER_FRAME_EXPONENT = 0.8;
const TEN_BIT_FACTOR = 1.25;

/** Returns the expected bits per second of a recording. The real rate depends on the scene. */
export function estimateBitRate(format: EncodedFormat): number {
  const pixelRateRatio = (format.width * format.height * format.fps) / REFERENCE_PIXEL_RATE;
  const referenceBitRate = REFERENCE_BIT_RATES[format.codec];
  if (isProResCodec(format.codec)) return Math.round(referenceBitRate * pixelRateRatio);

  const bitDepthFactor = format.colorProfile === 'sdr' ? 1 : TEN_BIT_FACTOR;
  return Math.round(referenceBitRate * pixelRateRatio ** INTER_FRAME_EXPONENT * bitDepthFactor);
}
