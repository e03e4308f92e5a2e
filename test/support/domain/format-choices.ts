import type { FormatChoice } from '@/domain/capture-format/format-values';

const CODECS = ['hevc', 'h264', 'prores_proxy', 'prores_lt', 'prores_422', 'prores_hq'] as const;
const STABILIZATIONS = ['off', 'standard', 'cinematic', 'extended'] as const;

/** Every video option that Settings can show. */
export const FORMAT_CHOICES: FormatChoice[] = [
  ...(['hd', '4k', 'full_sensor'] as const).map((resolution) => ({ resolution })),
  ...[24, 25, 30, 50, 60, 120, 240].map((fps) => ({ fps })),
  ...CODECS.map((codec) => ({ codec })),
  ...(['sdr', 'hdr10bit', 'log'] as const).map((colorProfile) => ({ colorProfile })),
  ...STABILIZATIONS.map((stabilization) => ({ stabilization })),
];
