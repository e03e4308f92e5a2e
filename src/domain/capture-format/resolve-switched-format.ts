import type { Lens } from '@capture-engine/contract';

import { getCameraSource } from './build-capture-format';
import type { CaptureFormat, LensFormat } from './capture-format';
import { findCompatibleFormat } from './find-compatible-format';

function replaceSources(
  format: CaptureFormat,
  primary: LensFormat,
  secondary: LensFormat | null,
): CaptureFormat {
  const configuration = {
    ...format.configuration,
    primarySource: getCameraSource(primary),
    secondarySource: secondary && getCameraSource(secondary),
  };
  return { ...format, ...primary, secondary, configuration };
}

/** Returns the format in which a recording in `format` continues on `lens`, or null if it cannot. */
export function resolveSwitchedFormat(format: CaptureFormat, lens: Lens): CaptureFormat | null {
  const { configuration, secondary, videoFormat } = format;
  if (configuration.pipeline === 'vlog' && secondary?.lens.id === lens.id) {
    return replaceSources(format, secondary, { lens: format.lens, videoFormat });
  }
  if (configuration.pipeline !== 'video') return null;

  const primary = findCompatibleFormat(lens, videoFormat, configuration);
  return primary && replaceSources(format, primary, null);
}
