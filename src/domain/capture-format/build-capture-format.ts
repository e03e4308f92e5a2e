import { MODES } from '@/domain/modes/modes';
import type { CameraSource, Lens, PhotoConfiguration } from '@capture-engine/contract';

import type { CaptureFormat, LensFormat } from './capture-format';
import type { CaptureRequest } from './capture-request';
import type { FormatCandidate } from './select-nearest-candidate';

export function getCameraSource({ lens, videoFormat }: LensFormat): CameraSource {
  return { lensId: lens.id, formatId: videoFormat.id };
}

function buildPhotoConfiguration(
  { photo }: Lens,
  { settings, isPro }: CaptureRequest,
): PhotoConfiguration {
  return {
    fileType: photo.fileTypes.includes(settings.photoFileType) ? settings.photoFileType : 'jpeg',
    isHighResolution: isPro && settings.isHighResolutionPhoto && photo.supportsHighResolution,
    isRaw: isPro && settings.isRawPhoto && photo.supportsRaw,
  };
}

function shouldCaptureAudio({ mode, settings, isMicrophoneGranted }: CaptureRequest): boolean {
  const isSwitchedOff = mode === 'slowmo' && settings.slowmoAudio === 'off';
  return MODES[mode].recordsAudio && isMicrophoneGranted && !isSwitchedOff;
}

export function buildCaptureFormat(
  candidate: FormatCandidate,
  request: CaptureRequest,
): CaptureFormat {
  const { lens, videoFormat, resolution, secondary, ...streamOptions } = candidate;
  const { pipeline, hasLiveTracking } = MODES[request.mode];
  return {
    mode: request.mode,
    lens,
    videoFormat,
    resolution,
    secondary,
    configuration: {
      ...streamOptions,
      pipeline,
      primarySource: getCameraSource(candidate),
      secondarySource: secondary && getCameraSource(secondary),
      isAudioEnabled: shouldCaptureAudio(request),
      audioInputId: request.settings.audioInputId,
      isDetectionEnabled: hasLiveTracking && videoFormat.supportsFrameAnalysis,
      photo: pipeline === 'photo' ? buildPhotoConfiguration(lens, request) : null,
      reactionClipUri: pipeline === 'reaction' ? request.reactionClipUri : null,
      // The table is a file, so it is added when the configuration is applied.
      previewColorTableUri: null,
    },
  };
}
