import {
  addBatteryLevelListener,
  addBatteryStateListener,
  BatteryState,
  getPowerStateAsync,
} from 'expo-battery';

import type { Battery } from '@/services/system';

import { ignoreRejection } from './ignore-rejection';

export const battery: Battery = {
  async getStatus() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    return {
      // The native value is a 32-bit float, in which 5% is slightly more than 0.05.
      level: batteryLevel < 0 ? null : Math.round(batteryLevel * 100) / 100,
      isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
    };
  },
  addStatusListener(listener) {
    const reportStatus = (): void => ignoreRejection(battery.getStatus().then(listener));
    const levelSubscription = addBatteryLevelListener(reportStatus);
    const stateSubscription = addBatteryStateListener(reportStatus);
    return {
      remove() {
        levelSubscription.remove();
        stateSubscription.remove();
      },
    };
  },
};
