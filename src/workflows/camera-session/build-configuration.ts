import { type CaptureFormat, getLogGamut } from '@/domain/capture-format/capture-format';
import type { Services } from '@/services/services';
import type { CameraConfiguration } from '@capture-engine/contract';

import { resolveColorTableUri } from '../color/resolve-color-table-uri';

const MAX_HDR_TABLE_FPS = 60;

/** Elsewhere a table would be drawn from the stabilized frames, which arrive too late to aim by. */
function usesHdrTable({ colorProfile, pipeline, fps }: CameraConfiguration): boolean {
  return colorProfile === 'hdr10bit' && pipeline === 'video' && fps <= MAX_HDR_TABLE_FPS;
}

/** Resolves with the configuration of `format`, and the table that previews it in Rec.709. */
export async function buildConfiguration(
  { camera, files }: Pick<Services, 'camera' | 'files'>,
  format: CaptureFormat,
): Promise<CameraConfiguration> {
  const encoding = usesHdrTable(format.configuration) ? 'hlg' : getLogGamut(format);
  if (encoding === null) return format.configuration;

  const previewColorTableUri = await resolveColorTableUri(files, encoding);
  const configuration = { ...format.configuration, previewColorTableUri };
  // The table never reaches the file, so a camera that refuses it still records this format.
  return (await camera.isConfigurationSupported(configuration))
    ? configuration
    : format.configuration;
}
