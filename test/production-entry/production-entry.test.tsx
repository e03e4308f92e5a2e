import { fireEvent, render, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { getMockContext } from 'expo-router/testing-library';
import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { AppRegistry } from 'react-native';

import { installNativeModules } from './install-native-modules';
import { advanceTime } from '../support/screens/advance-time';

/** In fake time, which passes quickly while SQLite loads in real time. */
const LAUNCH_TIMEOUT_MS = 3_600_000;
const LANDSCAPE_MOTION = { accelerationIncludingGravity: { x: -9.8, y: 0, z: 0 } };

// Only Metro implements `require.context`.
const mockRouteContext = getMockContext('./src/app');
jest.mock('@/route-context', () => ({ routeContext: mockRouteContext }));
// The package's own native mock returns no UUID.
jest.mock('expo-crypto', () => ({ randomUUID: () => 'take-id' }));

async function startProductionEntry() {
  jest.useFakeTimers();
  const nativeModules = installNativeModules();
  jest.spyOn(DeviceMotion, 'addListener').mockImplementation((listener) => {
    const timer = setInterval(() => listener(LANDSCAPE_MOTION as DeviceMotionMeasurement), 33);
    return { remove: () => clearInterval(timer) };
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');

  const App = registerComponent.mock.lastCall![1]();
  await render(<App />);
  return nativeModules;
}

it('takes a first launch to a saved horizontal and a rendered vertical on the device services', async () => {
  const { savedAssetUris } = await startProductionEntry();

  await fireEvent.press(
    await screen.findByLabelText('Continue', {}, { timeout: LAUNCH_TIMEOUT_MS }),
  );
  await advanceTime(1000);
  await fireEvent.press(screen.getByLabelText('Record'));
  await advanceTime(3000);
  await fireEvent.press(screen.getByLabelText('Stop recording'));
  await advanceTime(3000);

  const videoUris = new Directory(Paths.document, 'takes/take-id')
    .list()
    .map(({ uri }) => uri)
    .filter((uri) => uri.endsWith('.mov'));
  expect(videoUris).toEqual([...savedAssetUris, expect.stringContaining('vertical')]);
  expect(savedAssetUris).toHaveLength(1);
});
