import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { updateSettings } from '@/store/settings';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { Notices } from '@/workflows/notices/notices';
import type { AudioInput } from '@capture-engine/contract';

interface MicrophoneDependencies {
  services: Pick<Services, 'camera'>;
  store: AppStore;
  cameraSession: CameraSession;
  notices: Notices;
}

interface ActiveRoute {
  inputs: AudioInput[];
  activeInput: AudioInput;
}

function hasInput(route: ActiveRoute, input: AudioInput): boolean {
  return route.inputs.some(({ id }) => id === input.id);
}

/**
 * Shows a notice when a microphone is connected, or the one in use is removed. The camera module
 * performs the fallback itself, and the stored choice applies again when that microphone returns.
 */
export function reportMicrophoneChanges(dependencies: MicrophoneDependencies): void {
  const { services, store, cameraSession, notices } = dependencies;
  let previousRoute: ActiveRoute | null = null;

  function reportChange(previous: ActiveRoute, current: ActiveRoute): void {
    const addedInput = current.inputs.find(
      (input) => input.kind !== 'built_in' && !hasInput(previous, input),
    );
    const hasFallenBack =
      previous.activeInput.kind !== 'built_in' &&
      current.activeInput.kind === 'built_in' &&
      !hasInput(current, previous.activeInput);

    if (hasFallenBack) {
      notices.showNotice({ tone: 'warning', message: 'Mic disconnected; using the built-in one' });
    } else if (addedInput?.id === current.activeInput.id) {
      notices.showNotice({ tone: 'success', message: `Using ${current.activeInput.name}` });
    } else if (addedInput && !cameraSession.state.getState().isFormatLocked) {
      notices.showNotice({
        tone: 'info',
        message: `${addedInput.name} connected`,
        action: {
          label: 'Use it',
          onPress: () => updateSettings(store, { audioInputId: addedInput.id }),
        },
      });
    }
  }

  services.camera.addListener('onAudioRouteChange', ({ inputs, activeInputId }) => {
    const activeInput = inputs.find(({ id }) => id === activeInputId);
    // A change while no sound is captured is reported when capture resumes.
    if (!activeInput) return;
    const route = { inputs, activeInput };
    if (previousRoute) reportChange(previousRoute, route);
    previousRoute = route;
  });
}
