import type { CameraModule } from '@capture-engine/contract';

import type { CameraDependencies } from './camera-dependencies';
import { type CameraState, getCameraView } from './camera-state';
import type { CaptureSession } from './validate-configuration';
import { createEngineError } from '../engine-error';

export function createFakePhotoCapture(
  { process, disk, media }: CameraDependencies,
  state: CameraState,
  requireRunningSession: () => CaptureSession,
): Pick<CameraModule, 'capturePhoto' | 'cancelPhotoCapture'> {
  let rejectExposure: ((error: Error) => void) | null = null;

  return {
    async capturePhoto({ outputUri, rawOutputUri, longShutterSec }) {
      const { configuration, primary } = requireRunningSession();
      if (configuration.pipeline !== 'photo') {
        throw createEngineError('ERR_INVALID_STATE', 'capturePhoto requires pipeline=photo');
      }
      if (longShutterSec !== null) {
        await new Promise((resolve, reject) => {
          rejectExposure = reject;
          void process.wait(longShutterSec * 1000).then(resolve);
        });
      }
      const { bytes, width, height } = await media.capturePhoto(getCameraView(state, primary));
      for (const uri of rawOutputUri ? [outputUri, rawOutputUri] : [outputUri]) {
        await process.commitWrite(`write ${uri}`, () => disk.writeFile(uri, bytes));
      }
      return { width, height };
    },
    cancelPhotoCapture() {
      rejectExposure?.(createEngineError('ERR_CANCELLED', 'The photo capture was cancelled'));
      return Promise.resolve();
    },
  };
}
