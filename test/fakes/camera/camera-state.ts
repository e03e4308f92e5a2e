import type {
  AudioInput,
  AudioRoute,
  CameraControls,
  InterruptionState,
  ThermalState,
} from '@capture-engine/contract';

import type { CaptureSession, ResolvedSource } from './validate-configuration';
import type { CameraView } from '../media/media-backend';
import type { FakePhone } from '../phones/fake-phone';

const BUILT_IN_MICROPHONE: AudioInput = {
  id: 'built-in',
  name: 'Built-in microphone',
  kind: 'built_in',
};
const PHOTO_SIZE = { width: 4032, height: 3024 };
const HIGH_RESOLUTION_PHOTO_SIZE = { width: 8064, height: 6048 };

/** The mutable state that the parts of the fake camera share. */
export interface CameraState {
  platform: FakePhone['platform'];
  session: CaptureSession | null;
  controls: CameraControls;
  interruption: InterruptionState;
  thermalState: ThermalState;
  audioInputs: AudioInput[];
  isTrackingObject: boolean;
}

export function createCameraState({ platform }: FakePhone): CameraState {
  return {
    platform,
    session: null,
    controls: {
      orientation: 'portrait',
      zoomFactor: 1,
      exposure: null,
      whiteBalanceKelvin: null,
      focusPosition: null,
      focusPoint: null,
      aperture: null,
      isPeakingEnabled: false,
      isZebraEnabled: false,
      isHistogramEnabled: false,
      isHardwareButtonCaptureEnabled: false,
    },
    interruption: { cameraInterruption: null, isAudioInterrupted: false },
    thermalState: 'nominal',
    audioInputs: [BUILT_IN_MICROPHONE],
    isTrackingObject: false,
  };
}

export function getCameraView(state: CameraState, { lens, format }: ResolvedSource): CameraView {
  const { orientation, zoomFactor } = state.controls;
  const { pipeline, photo } = state.session?.configuration ?? {};
  const photoSize = photo?.isHighResolution ? HIGH_RESOLUTION_PHOTO_SIZE : PHOTO_SIZE;
  const { width, height } = pipeline === 'photo' ? photoSize : format;
  return {
    position: lens.position,
    orientation,
    magnification: lens.magnification * Math.min(zoomFactor, format.maxZoomFactor),
    ...(orientation === 'portrait' ? { width: height, height: width } : { width, height }),
  };
}

/** Android records one external microphone, a wired one before a USB one. */
function listSelectableInputs({ platform, audioInputs }: CameraState): AudioInput[] {
  if (platform === 'ios') return audioInputs;
  const externalInput =
    audioInputs.find(({ kind }) => kind === 'wired') ??
    audioInputs.find(({ kind }) => kind === 'usb');
  return externalInput ? [BUILT_IN_MICROPHONE, externalInput] : [BUILT_IN_MICROPHONE];
}

export function getAudioRoute(state: CameraState): AudioRoute {
  const { platform, session, interruption } = state;
  const inputs = listSelectableInputs(state);
  if (!session?.configuration.isAudioEnabled || interruption.isAudioInterrupted) {
    return { inputs, activeInputId: null };
  }
  const selectedId = session.configuration.audioInputId ?? BUILT_IN_MICROPHONE.id;
  const usesAnyExternalInput = platform === 'android' && selectedId !== BUILT_IN_MICROPHONE.id;
  const activeInput = usesAnyExternalInput
    ? inputs.find(({ kind }) => kind !== 'built_in')
    : inputs.find(({ id }) => id === selectedId);
  return { inputs, activeInputId: (activeInput ?? BUILT_IN_MICROPHONE).id };
}
