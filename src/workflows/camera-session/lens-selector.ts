import { resolveSwitchedFormat } from '@/domain/capture-format/resolve-switched-format';
import { createEmitter } from '@/lib/emitter';
import type { CameraPosition, Lens, Subscription } from '@capture-engine/contract';

import type { CameraSessionDependencies } from './camera-session-dependencies';
import { type CameraSessionStore, resetFraming } from './camera-session-state';

interface SourceSwitch {
  captureTimeMs: number;
  camera: CameraPosition;
}

export interface LensSelector {
  /** While recording, has no effect during another switch or if the file cannot continue on `lens`. */
  selectLens: (lens: Lens) => void;
  /** Selects the main lens at `position`. It has no effect while the format is locked. */
  selectPosition: (position: CameraPosition) => void;
  /** Selects the main lens on the other side of the phone. While recording, only Vlog can. */
  flipCamera: () => void;
  /** Reports each change of lens during a recording. */
  addSwitchListener: (listener: (sourceSwitch: SourceSwitch) => void) => Subscription;
}

export function createLensSelector(
  { services, notices, diagnosticsLog }: CameraSessionDependencies,
  state: CameraSessionStore,
): LensSelector {
  const switchEmitter = createEmitter<SourceSwitch>();
  let isSwitching = false;

  async function switchWhileRecording(lens: Lens): Promise<void> {
    const currentFormat = state.getState().format;
    const format = currentFormat && resolveSwitchedFormat(currentFormat, lens);
    if (!format || isSwitching) return;

    isSwitching = true;
    try {
      const captureTimeMs = await services.camera.switchCamera(format.configuration.primarySource);
      state.setState({ format, lensPreference: lens });
      resetFraming(state);
      switchEmitter.emitEvent({ captureTimeMs, camera: lens.position });
    } catch (error) {
      diagnosticsLog.logError('switchCamera', error);
      notices.showNotice({ tone: 'warning', message: 'Couldn’t switch camera' });
    } finally {
      isSwitching = false;
    }
  }

  function selectLens(lens: Lens): void {
    const { format, isFormatLocked, isRecording } = state.getState();
    if (!isFormatLocked) state.setState({ lensPreference: lens });
    else if (isRecording && lens.id !== format?.lens.id) void switchWhileRecording(lens);
  }

  function selectPosition(position: CameraPosition): void {
    if (state.getState().isFormatLocked) return;
    state.setState({ lensPreference: { position, magnification: 1 } });
  }

  function flipCamera(): void {
    const { format } = state.getState();
    if (format?.secondary) selectLens(format.secondary.lens);
    else selectPosition(format?.lens.position === 'front' ? 'back' : 'front');
  }

  return {
    selectLens,
    selectPosition,
    flipCamera,
    addSwitchListener: switchEmitter.addListener,
  };
}
