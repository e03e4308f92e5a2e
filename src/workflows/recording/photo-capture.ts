import type { Capture } from './capture';
import type { RecorderDependencies } from './recorder-dependencies';
import type { RecorderLifecycle } from './recorder-state';
import { takePhoto } from './take-photo';

export function createPhotoCapture(
  dependencies: RecorderDependencies,
  { state, startElapsedTimer, returnToIdle }: RecorderLifecycle,
  onShutter: () => void,
): Capture {
  const { services, cameraSession, diagnosticsLog } = dependencies;

  return {
    async startCapture(take) {
      const { longShutterSec } = cameraSession.state.getState();
      const completion = takePhoto(dependencies, take, longShutterSec);
      onShutter();
      // An ordinary photo is not awaited, so that the next one can follow at once.
      if (longShutterSec !== null) {
        startElapsedTimer();
        state.setState({ phase: 'recording', takeId: take.id, countdownRemainingSec: 0 });
        await completion;
        services.haptics.playHaptic('impact');
      }
      returnToIdle();
    },

    stopCapture: () =>
      services.camera
        .cancelPhotoCapture()
        .catch((error: unknown) => diagnosticsLog.logError('cancelPhotoCapture', error)),
  };
}
