import type {
  AudioInput,
  CameraEvents,
  CameraInterruption,
  HardwareButton,
  HardwareButtonPhase,
  InterruptionState,
  StopReason,
  ThermalState,
} from '@capture-engine/contract';

import { type CameraState, getAudioRoute } from './camera-state';
import type { EventEmitter } from '../event-emitter';
import type { FakePhone } from '../phones/fake-phone';

const STOP_REASON_BY_INTERRUPTION: Record<CameraInterruption, StopReason> = {
  phone_call: 'phone_call',
  critical_heat: 'critical_heat',
  in_use_by_other_app: 'camera_interrupted',
  other: 'camera_interrupted',
};

/** Test controls for what happens to the camera from outside the app. */
export interface CameraHardware {
  setThermalState(thermalState: ThermalState): void;
  setCameraInterruption(interruption: CameraInterruption | null): void;
  setAudioInterrupted(isAudioInterrupted: boolean): void;
  connectAudioInput(input: AudioInput): void;
  disconnectAudioInput(inputId: string): void;
  emitHardwareButton(button: HardwareButton, phase: HardwareButtonPhase): void;
  /** Presses and releases the button. */
  pressHardwareButton(button: HardwareButton): void;
  /** Ends the recording at its last fragment. */
  failWriter(): void;
  /** Stops the capture session and emits `onError`. */
  failSession(): void;
}

export function createCameraHardware(
  { capabilities }: FakePhone,
  state: CameraState,
  emit: EventEmitter<CameraEvents>['emit'],
  stopRecording: (stopReason: StopReason) => void,
): CameraHardware {
  function updateInterruption(change: Partial<InterruptionState>): void {
    state.interruption = { ...state.interruption, ...change };
    emit('onInterruptionChange', state.interruption);
  }

  function setAudioInputs(inputs: AudioInput[]): void {
    state.audioInputs = inputs;
    emit('onAudioRouteChange', getAudioRoute(state));
  }

  function emitHardwareButton(button: HardwareButton, phase: HardwareButtonPhase): void {
    if (!state.session || !state.controls.isHardwareButtonCaptureEnabled) return;
    const isVolumeDown = button === 'camera' && capabilities.reportsCameraButtonAsVolumeDown;
    emit('onHardwareButton', { button: isVolumeDown ? 'volume_down' : button, phase });
  }

  return {
    setThermalState(thermalState) {
      state.thermalState = thermalState;
      emit('onThermalStateChange', { thermalState });
    },
    setCameraInterruption(cameraInterruption) {
      if (cameraInterruption) stopRecording(STOP_REASON_BY_INTERRUPTION[cameraInterruption]);
      updateInterruption({ cameraInterruption });
    },
    setAudioInterrupted: (isAudioInterrupted) => updateInterruption({ isAudioInterrupted }),
    connectAudioInput: (input) => setAudioInputs([...state.audioInputs, input]),
    disconnectAudioInput: (inputId) =>
      setAudioInputs(state.audioInputs.filter(({ id }) => id !== inputId)),
    emitHardwareButton,
    pressHardwareButton(button) {
      emitHardwareButton(button, 'pressed');
      emitHardwareButton(button, 'released');
    },
    failWriter: () => stopRecording('writer_failed'),
    failSession() {
      stopRecording('camera_interrupted');
      state.session = null;
      emit('onError', { code: 'ERR_CAPTURE_FAILED', message: 'Simulated session failure' });
    },
  };
}
