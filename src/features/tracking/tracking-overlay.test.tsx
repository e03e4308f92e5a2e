import '../../../test/support/setup/unmock-reanimated';

import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { CameraScreen } from '@/features/camera/camera-screen';
import { AppProviders } from '@/features/root/app-providers';

import {
  emptyScene,
  oneWalkerScene,
  type Scene,
  twoStandingScene,
} from '../../../test/fakes/scenes';
import { advanceTime } from '../../../test/support/screens/advance-time';
import { launchWorkflows } from '../../../test/support/workflows/launch-workflows';

// The screen is rendered outside a navigator.
jest.mock('expo-router', () => ({ useIsFocused: () => true, useRouter: jest.fn() }));

// Queries see only the initial value of an animated `display`, which is `none`.
configure({ defaultIncludeHiddenElements: true });

/** The preview fills this screen, and its crop rectangle is 202.5 points wide. */
const FRAME = { x: 0, y: 0, width: 640, height: 360 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface OverlayStyle {
  display: string;
  left: number;
  width: number;
  transform: [{ translateX: number }];
}

// The declared type is that of the stub which Reanimated exports outside Jest.
const readAnimatedStyle = getAnimatedStyle as unknown as (element: unknown) => OverlayStyle;

async function renderCamera(scene: Scene) {
  const app = await launchWorkflows({ scene });
  const onRender = jest.fn();
  await render(
    <AppProviders {...app}>
      <GestureHandlerRootView>
        <SafeAreaFrameContext value={FRAME}>
          <SafeAreaInsetsContext value={INSETS}>
            <Profiler id="camera" onRender={onRender}>
              <CameraScreen
                isVisible
                onOpenDial={jest.fn()}
                onOpenLibrary={jest.fn()}
                onOpenScripts={jest.fn()}
                onOpenSettings={jest.fn()}
                onOpenTake={jest.fn()}
              />
            </Profiler>
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </GestureHandlerRootView>
    </AppProviders>,
  );
  await advanceTime(2000);
  return { ...app, onRender };
}

function getStyle(testId: string) {
  return readAnimatedStyle(screen.getByTestId(testId));
}

function getRingStyle(label: string) {
  return readAnimatedStyle(screen.getByLabelText(label).parent);
}

it('renders nothing again while people move, enter, leave and are lost', async () => {
  const { services, onRender } = await renderCamera(oneWalkerScene);
  onRender.mockClear();

  await advanceTime(2000);
  services.setScene(twoStandingScene);
  await advanceTime(2000);
  services.setScene(emptyScene);
  await advanceTime(3000);

  expect(getStyle('tracking-hint-lost').display).toBe('flex');
  expect(onRender).not.toHaveBeenCalled();
});

it('centers a ring on a person', async () => {
  await renderCamera(twoStandingScene);

  const { left, width } = getRingStyle('Follow person 2');

  expect(left + width / 2).toBeCloseTo(480);
});

it('displays only as many rings as there are people', async () => {
  await renderCamera(twoStandingScene);

  const displays = [1, 2, 3].map((number) => getRingStyle(`Follow person ${number}`).display);

  expect(displays).toEqual(['flex', 'flex', 'none']);
});

it('moves a ring between two detections', async () => {
  await renderCamera(oneWalkerScene);
  const positions = new Set<number>();

  for (let index = 0; index < 5; index++) {
    await advanceTime(20);
    positions.add(getRingStyle('Follow person 1').left);
  }

  expect(positions.size).toBeGreaterThan(3);
});

it('moves the crop rectangle to the person whose ring is pressed', async () => {
  await renderCamera(twoStandingScene);

  await fireEvent.press(screen.getByLabelText('Follow person 2'));
  await advanceTime(4000);

  const cropCenterX = getStyle('crop-rectangle').transform[0].translateX + 202.5 / 2;
  expect(cropCenterX / FRAME.width).toBeCloseTo(0.75, 1);
});

it('says when no one is in view', async () => {
  await renderCamera(emptyScene);

  expect(getStyle('tracking-hint-searching').display).toBe('flex');
});

it('mirrors the overlay on the front camera', async () => {
  await renderCamera(twoStandingScene);

  await fireEvent.press(screen.getByLabelText('Switch camera'));
  await advanceTime(500);

  expect(screen.getByTestId('tracking-overlay')).toHaveStyle({ transform: [{ scaleX: -1 }] });
});
