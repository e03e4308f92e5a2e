import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import {
  AUTOMATIC_VALUES,
  type DialKind,
  limitManualValues,
  type ManualValues,
} from '@/domain/exposure/manual-values';
import { planExposure } from '@/domain/exposure/plan-exposure';
import { adaptShutterToFrameRate } from '@/domain/exposure/shutter-angle';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/app-store';
import { addEntitlementListener, getEntitlement } from '@/store/entitlement';
import { getSettings } from '@/store/settings';
import type { CameraSession } from '@/workflows/camera-session/camera-session';
import type { Notices } from '@/workflows/notices/notices';

import { addFrameRateListener } from './add-frame-rate-listener';
import { startLightMeter } from './light-meter';
import { reportResolutionLimit } from './report-resolution-limit';

interface ManualControlsState {
  /** The user's choices, reduced to what the lens, the format and the tier allow. */
  values: ManualValues;
  /** The ISO at which a long shutter captures; the preview runs at a different one. */
  longExposureIso: number | null;
  openDial: DialKind | null;
}

/** Turns the four dials into camera controls. Each launch starts fully automatic. */
export interface ManualControls {
  state: StoreApi<ManualControlsState>;
  /** Null returns `kind` to automatic. */
  setValue: (kind: DialKind, value: number | null) => void;
  setOpenDial: (kind: DialKind | null) => void;
}

interface ManualControlsDependencies {
  services: Pick<Services, 'camera'>;
  store: AppStore;
  notices: Notices;
  cameraSession: CameraSession;
}

export function createManualControls(dependencies: ManualControlsDependencies): ManualControls {
  const { services, store, notices, cameraSession } = dependencies;
  const state = createStore<ManualControlsState>(() => ({
    values: AUTOMATIC_VALUES,
    longExposureIso: null,
    openDial: null,
  }));
  const lightMeter = startLightMeter(services.camera, cameraSession.state);
  let chosenValues = AUTOMATIC_VALUES;

  function applyValues(): void {
    const {
      format,
      controls,
      longShutterSec: appliedLongShutterSec,
    } = cameraSession.state.getState();
    if (!format) return;
    const { isPro } = getEntitlement(store);
    const values = isPro ? limitManualValues(chosenValues, format) : AUTOMATIC_VALUES;
    const { preview, longExposure } = planExposure(
      values,
      lightMeter.getState().isoSeconds,
      format,
    );
    const longShutterSec = longExposure?.shutterSec ?? null;

    state.setState({ values, longExposureIso: longExposure?.iso ?? null });
    if (longShutterSec !== appliedLongShutterSec) cameraSession.state.setState({ longShutterSec });
    cameraSession.updateControls({
      // The meter calls this at 10 Hz, and a new object with equal values would cause a command.
      exposure: shallow(preview, controls.exposure) ? controls.exposure : preview,
      whiteBalanceKelvin: values.whiteBalance,
      focusPosition: values.focus,
    });
  }

  function setValue(kind: DialKind, value: number | null): void {
    chosenValues = { ...chosenValues, [kind]: value };
    applyValues();
  }

  addFrameRateListener(cameraSession.state, (change) => {
    if (chosenValues.shutter === null) return;
    const { shutterUnit } = getSettings(store);
    setValue('shutter', adaptShutterToFrameRate(chosenValues.shutter, shutterUnit, change));
  });
  cameraSession.state.subscribe(({ format }, previous) => {
    if (format !== previous.format) applyValues();
  });
  lightMeter.subscribe(applyValues);
  addEntitlementListener(store, applyValues);
  reportResolutionLimit(cameraSession.state, store, notices);

  return { state, setValue, setOpenDial: (openDial) => state.setState({ openDial }) };
}
