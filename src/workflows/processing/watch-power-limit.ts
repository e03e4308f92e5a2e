import { MIN_BATTERY_LEVEL } from '@/domain/take/recording-limits';
import type { BatteryStatus } from '@/services/system';
import type { ThermalState } from '@capture-engine/contract';

import type { ProcessingDependencies } from './processing-dependencies';
import type { ProcessingStore } from './processing-state';

/** Sets `powerLimit` from the battery status and the thermal state. Heat has priority. */
export function watchPowerLimit(
  { services: { battery, camera, appState }, diagnosticsLog }: ProcessingDependencies,
  state: ProcessingStore,
): void {
  let batteryLimit: 'low_battery' | null = null;
  let heatLimit: 'critical_heat' | null = null;

  function applyBatteryStatus({ level, isCharging }: BatteryStatus): void {
    const isLow = level !== null && level <= MIN_BATTERY_LEVEL;
    batteryLimit = isLow && !isCharging ? 'low_battery' : null;
    state.setState({ powerLimit: heatLimit ?? batteryLimit });
  }

  function applyThermalState(thermalState: ThermalState): void {
    heatLimit = thermalState === 'critical' ? 'critical_heat' : null;
    state.setState({ powerLimit: heatLimit ?? batteryLimit });
  }

  function refreshPowerLimit(): void {
    Promise.all([
      battery.getStatus().then(applyBatteryStatus),
      camera.getThermalState().then(applyThermalState),
    ]).catch((error: unknown) => diagnosticsLog.logError('refreshPowerLimit', error));
  }

  refreshPowerLimit();
  battery.addStatusListener(applyBatteryStatus);
  camera.addListener('onThermalStateChange', ({ thermalState }) => applyThermalState(thermalState));
  appState.addForegroundListener((isInForeground) => {
    if (isInForeground) refreshPowerLimit();
  });
}
