import { BatteryState, getPowerStateAsync } from 'expo-battery';

import { battery } from './battery';

jest.mock('expo-battery');

function getStatusAt(batteryLevel: number, batteryState = BatteryState.UNPLUGGED) {
  jest
    .mocked(getPowerStateAsync)
    .mockResolvedValue({ batteryLevel, batteryState, lowPowerMode: false });
  return battery.getStatus();
}

it('rounds a 32-bit level to whole percent', async () => {
  expect((await getStatusAt(Math.fround(0.05))).level).toBe(0.05);
});

it('reports an unknown level as null', async () => {
  expect((await getStatusAt(-1)).level).toBeNull();
});

it('counts a full battery on power as charging', async () => {
  expect((await getStatusAt(1, BatteryState.FULL)).isCharging).toBe(true);
});
