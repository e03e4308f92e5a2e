import { clampNumber } from '@/domain/clamp-number';
import type { MonitorValues } from '@capture-engine/contract';

import { type CameraState, getAudioRoute } from './camera-state';
import { getCaptureTimeMs } from './capture-clock';
import type { CaptureSession } from './validate-configuration';

/** The product of shutter time and ISO that exposes the scene correctly. */
const METERED_EXPOSURE = 200 / 60;
const HISTOGRAM_BIN_COUNT = 64;

function computeHistogram(exposureOffsetEv: number): number[] {
  const peakIndex = Math.round(clampNumber(28 + 9 * exposureOffsetEv, 0, HISTOGRAM_BIN_COUNT - 1));
  return Array.from({ length: HISTOGRAM_BIN_COUNT }, (_, index) =>
    Math.exp(-(((index - peakIndex) / 14) ** 2)),
  );
}

export function computeMonitorValues(
  state: CameraState,
  { configuration, primary }: CaptureSession,
  recordedBytes: number,
): MonitorValues {
  const { exposure, whiteBalanceKelvin, focusPosition, isHistogramEnabled } = state.controls;
  const { shutterSecRange, isoRange } = primary.format;
  const frameSec = 1 / configuration.fps;
  const shutterSec = clampNumber(
    exposure?.shutterSec ?? frameSec / 2,
    shutterSecRange.min,
    configuration.photo ? shutterSecRange.max : frameSec,
  );
  const meteredIso = Math.round(METERED_EXPOSURE / shutterSec);
  const iso = clampNumber(exposure?.iso ?? meteredIso, isoRange.min, isoRange.max);
  const exposureOffsetEv = Math.log2((shutterSec * iso) / METERED_EXPOSURE);
  const captureTimeMs = getCaptureTimeMs();
  const audioLevelDb = -20 + 8 * Math.sin(captureTimeMs / 170) * Math.sin(captureTimeMs / 900);
  const hasAudio = getAudioRoute(state).activeInputId !== null;

  return {
    captureTimeMs,
    shutterSec,
    iso,
    whiteBalanceKelvin: whiteBalanceKelvin ?? 5200,
    focusPosition:
      primary.lens.supportsManualFocus || primary.lens.apertureRange
        ? (focusPosition ?? 0.6)
        : null,
    exposureOffsetEv,
    audioLevelsDb: hasAudio ? [audioLevelDb, audioLevelDb - 2] : [],
    histogram: isHistogramEnabled ? computeHistogram(exposureOffsetEv) : [],
    recordedBytes,
  };
}
