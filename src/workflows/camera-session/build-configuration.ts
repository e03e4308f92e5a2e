import { type CaptureFormat, getLogGamut } from '@/domain/capture-format/capture-format';
import type { Services } from '@/services/services';
import { resolveColorTableUri } from '@/workflows/color/resolve-color-table-uri';
import type { CameraConfiguration } from '@capture-engine/contract';

/** Resolves with the configuration of `format`, and the table that previews it in Rec.709. */
export async function buildConfiguration(
  { camera, files }: Pick<Services, 'camera' | 'files'>,
  format: CaptureFormat,
): Promise<CameraConfiguration> {
  const encoding = format.configuration.colorProfile === 'hdr10bit' ? 'hlg' : getLogGamut(format);
  if (encoding === null) return format.configuration;

  const previewColorTableUri = await resolveColorTableUri(files, encoding);
  const configuration = { ...format.configuration, previewColorTableUri };
  // The table never reaches the file, so a camera that refuses it still records this format.
  return (await camera.isConfigurationSupported(configuration))
    ? configuration
    : format.configuration;
}
