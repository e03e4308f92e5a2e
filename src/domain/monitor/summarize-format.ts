import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { Resolution } from '@/domain/take/take';
import type { ColorProfile, VideoCodec } from '@capture-engine/contract';

const RESOLUTION_ABBREVIATIONS: Record<Resolution, string> = {
  hd: 'HD',
  '4k': '4K',
  full_sensor: 'OG',
};
const CODEC_ABBREVIATIONS: Record<VideoCodec, string> = {
  hevc: 'HEVC',
  h264: 'H.264',
  prores_proxy: 'PROXY',
  prores_lt: '422LT',
  prores_422: '422',
  prores_hq: '422HQ',
};
const COLOR_SUFFIXES: Record<ColorProfile, string> = { sdr: '', hdr10bit: ' HDR', log: ' LOG' };

interface FormatSummary {
  /** Such as `4K 24` or `48MP`. */
  size: string;
  /** Such as `422HQ LOG` or `HEIF`. */
  encoding: string;
}

export function summarizeFormat(format: CaptureFormat): FormatSummary {
  const { photo, fps, codec, colorProfile } = format.configuration;
  if (photo) {
    return {
      size: photo.isHighResolution ? '48MP' : '12MP',
      encoding: photo.isRaw ? 'RAW' : photo.fileType.toUpperCase(),
    };
  }
  return {
    size: `${RESOLUTION_ABBREVIATIONS[format.resolution]} ${fps}`,
    encoding: CODEC_ABBREVIATIONS[codec] + COLOR_SUFFIXES[colorProfile],
  };
}
