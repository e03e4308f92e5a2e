import { useStore } from 'zustand';

import { isShutterStacked } from '@/domain/exposure/exposure-limits';
import type { DialKind } from '@/domain/exposure/manual-values';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useWorkflows } from '@/features/root/workflows-context';
import type { MonitorValues } from '@capture-engine/contract';

const READING_KEYS = {
  shutter: 'shutterSec',
  iso: 'iso',
  whiteBalance: 'whiteBalanceKelvin',
  focus: 'focusPosition',
} as const satisfies Record<DialKind, keyof MonitorValues>;

/** Returns null while `kind` is automatic. */
export function useManualValue(kind: DialKind): number | null {
  return useStore(useWorkflows().manualControls.state, ({ values }) => values[kind]);
}

/**
 * Applies `selector` to the value with which the camera captures, or to null while there is none.
 * Renders again only when the result changes.
 */
export function useReportedValue<Result>(
  kind: DialKind,
  selector: (reportedValue: number | null) => Result,
): Result {
  const { manualControls, monitor } = useWorkflows();
  const longExposureIso = useStore(manualControls.state, (state) =>
    kind === 'iso' && state.longExposureIso !== null ? Math.round(state.longExposureIso) : null,
  );
  return useStore(monitor.state, ({ values }) => {
    const hasFrame = values !== null && values.shutterSec > 0;
    return selector(longExposureIso ?? (hasFrame ? values[READING_KEYS[kind]] : null));
  });
}

export function useIsShutterStacked(): boolean {
  return useCameraState(
    ({ format, longShutterSec }) =>
      format !== null && longShutterSec !== null && isShutterStacked(longShutterSec, format),
  );
}
