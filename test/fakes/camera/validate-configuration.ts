import type {
  CameraCapabilities,
  CameraConfiguration,
  CameraControls,
  CameraSource,
  Lens,
  VideoFormat,
} from '@capture-engine/contract';

import { createEngineError } from '../engine-error';

export interface ResolvedSource {
  lens: Lens;
  format: VideoFormat;
}

export interface CaptureSession {
  configuration: CameraConfiguration;
  primary: ResolvedSource;
  secondary: ResolvedSource | null;
}

function assertSupported(condition: unknown, description: string): asserts condition {
  if (condition) return;
  throw createEngineError('ERR_UNSUPPORTED_CONFIGURATION', `${description} is not supported`);
}

function resolveSource(
  capabilities: CameraCapabilities,
  configuration: CameraConfiguration,
  { lensId, formatId }: CameraSource,
): ResolvedSource {
  const { pipeline, fps, codec, colorProfile, stabilization, isMultiCamera, photo } = configuration;
  const lenses = pipeline === 'cinematic' ? capabilities.cinematicLenses : capabilities.lenses;
  const lens = lenses.find(({ id }) => id === lensId);
  assertSupported(lens, `lensId=${lensId} in pipeline=${pipeline}`);
  const format = lens.videoFormats.find(({ id }) => pipeline === 'photo' || id === formatId);
  assertSupported(format, `formatId=${formatId} of lensId=${lensId}`);

  if (pipeline === 'photo') {
    assertSupported(photo, 'photo=null in pipeline=photo');
    assertSupported(lens.photo.fileTypes.includes(photo.fileType), `fileType=${photo.fileType}`);
    assertSupported(!photo.isRaw || lens.photo.supportsRaw, 'isRaw');
    assertSupported(
      !photo.isHighResolution || lens.photo.supportsHighResolution,
      'isHighResolution',
    );
    return { lens, format };
  }
  assertSupported(format.frameRates.includes(fps), `fps=${fps}`);
  assertSupported(format.codecs.includes(codec), `codec=${codec}`);
  assertSupported(format.colorProfiles.includes(colorProfile), `colorProfile=${colorProfile}`);
  assertSupported(format.stabilizations.includes(stabilization), `stabilization=${stabilization}`);
  assertSupported(!isMultiCamera || format.supportsMultiCamera, 'isMultiCamera');
  return { lens, format };
}

/** Throws `ERR_UNSUPPORTED_CONFIGURATION` unless the phone reports the whole combination. */
export function resolveSession(
  capabilities: CameraCapabilities,
  configuration: CameraConfiguration,
): CaptureSession {
  const { pipeline, primarySource, secondarySource, isMultiCamera } = configuration;
  const primary = resolveSource(capabilities, configuration, primarySource);
  const secondary = secondarySource && resolveSource(capabilities, configuration, secondarySource);

  assertSupported(pipeline !== 'dual' || isMultiCamera, 'isMultiCamera=false in pipeline=dual');
  if (isMultiCamera) {
    const lensIds = [primary.lens.id, secondary?.lens.id];
    const isPair = capabilities.multiCameraLensPairs.some(
      ({ backLensId, frontLensId }) =>
        lensIds.includes(backLensId) && lensIds.includes(frontLensId),
    );
    assertSupported(isPair, `isMultiCamera with lensIds=${lensIds.join()}`);
  }
  return { configuration, primary, secondary };
}

export function assertControlsSupported(lens: Lens, controls: CameraControls): void {
  const isUnsupported =
    (controls.exposure !== null && !lens.supportsManualExposure) ||
    (controls.whiteBalanceKelvin !== null && !lens.supportsManualWhiteBalance) ||
    (controls.focusPosition !== null && !lens.supportsManualFocus);
  if (!isUnsupported) return;
  throw createEngineError('ERR_UNSUPPORTED_CONTROL', `lensId=${lens.id} lacks a manual control`);
}
