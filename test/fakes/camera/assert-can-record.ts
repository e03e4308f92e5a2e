import type { RecordingOptions } from '@capture-engine/contract';

import type { CameraDependencies } from './camera-dependencies';
import type { CaptureSession } from './validate-configuration';
import { createEngineError } from '../engine-error';
import { isOnDrive } from '../fake-storage';

export function assertCanRecord(
  { disk, phone, storage }: CameraDependencies,
  { configuration, primary }: CaptureSession,
  { outputUri, secondaryOutputUri, minFreeBytes, timelapse }: RecordingOptions,
): void {
  const { pipeline, codec, fps } = configuration;
  if (pipeline === 'photo') {
    throw createEngineError('ERR_INVALID_STATE', 'pipeline=photo cannot record');
  }
  if ((pipeline === 'timelapse') !== (timelapse !== null)) {
    throw createEngineError(
      'ERR_INVALID_ARGUMENT',
      `timelapse conflicts with pipeline=${pipeline}`,
    );
  }
  if (pipeline === 'dual' && secondaryOutputUri === null) {
    throw createEngineError('ERR_INVALID_ARGUMENT', 'pipeline=dual requires secondaryOutputUri');
  }
  if (!storage.isReachable(outputUri)) {
    throw createEngineError('ERR_DRIVE_UNAVAILABLE', `outputUri=${outputUri} is not connected`);
  }
  if (storage.getFreeBytes(outputUri) < minFreeBytes) {
    throw createEngineError('ERR_STORAGE_FULL', `Free space is below minFreeBytes=${minFreeBytes}`);
  }
  const pixelRate = primary.format.width * primary.format.height * fps;
  const needsDrive =
    codec.startsWith('prores') && pixelRate > phone.capabilities.maxInternalProResPixelRate;
  if (needsDrive && !isOnDrive(outputUri)) {
    throw createEngineError('ERR_DRIVE_REQUIRED', `codec=${codec} at fps=${fps} requires a drive`);
  }
  if (disk.getSizeBytes(outputUri) !== null) {
    throw createEngineError('ERR_WRITE_FAILED', `outputUri=${outputUri} already exists`);
  }
}
