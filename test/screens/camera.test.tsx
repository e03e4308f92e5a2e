import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';

import { createFakeServices } from '../fakes/create-fake-services';
import { advanceTime } from '../support/screens/advance-time';
import { pressControl } from '../support/screens/controls';
import { fireGesture } from '../support/screens/gestures';
import { HALF_RENDER_MS, recordTake } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';
import { rotatePhone } from '../support/screens/rotate-phone';

/** A quarter of the way across and halfway down the 699×393 preview. */
const TOUCH = { state: State.ACTIVE, x: 174.7, y: 196.5 };

describe('controls', () => {
  it('selects a mode with its chip', async () => {
    await renderApp();

    await pressControl('Video');

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Video');
  });

  it('selects a lens', async () => {
    const { services } = await renderApp();

    await pressControl('.5× lens');

    expect(services.camera.getConfiguration()?.primarySource.lensId).toBe('back-ultra-wide');
  });

  it('zooms in with a press on the selected lens', async () => {
    const { services } = await renderApp();

    await pressControl('1× lens');

    expect(services.camera.getControls().zoomFactor).toBe(2);
  });

  it('shows the zoom of a pinch on the selected lens', async () => {
    await renderApp();

    await fireGesture('zoom-pinch', [{ scale: 1 }, { scale: 1 }, { scale: 1.5 }, { scale: 2.4 }]);

    expect(screen.getByLabelText('1× lens')).toHaveTextContent('2.4×');
  });

  it('focuses on a tapped point', async () => {
    const { services } = await renderApp();

    await fireGesture('focus-tap', [TOUCH]);

    expect(services.camera.getControls().focusPoint?.x).toBeCloseTo(0.25);
  });

  it('mirrors a tapped point on the front camera', async () => {
    const { services } = await renderApp();
    await pressControl('Switch camera');

    await fireGesture('focus-tap', [TOUCH]);

    expect(services.camera.getControls().focusPoint?.x).toBeCloseTo(0.75);
  });

  it('releases the focus point with a tap inside the reticle', async () => {
    const { services } = await renderApp();
    await fireGesture('focus-tap', [TOUCH]);

    await fireGesture('focus-tap', [TOUCH]);

    expect(services.camera.getControls().focusPoint).toBeNull();
  });

  it('follows an object after a touch and hold', async () => {
    const { workflows } = await renderApp();

    await fireGesture('object-hold', [TOUCH]);

    expect(workflows.liveTracking.getCurrentSelection()?.kind).toBe('object');
  });
});

describe('recording', () => {
  it('leaves only the usable controls', async () => {
    await renderApp();

    await pressControl('Record');

    expect(screen.queryAllByLabelText(/^(Library|Switch camera|Video|Follow)$/)).toEqual([]);
  });

  it('hides a lens on which the take cannot continue', async () => {
    await renderApp({ settings: { fps: 120 } });

    await pressControl('Record');

    expect(screen.queryByLabelText('5× lens')).toBeNull();
  });

  it('shows the elapsed time', async () => {
    await renderApp();

    await pressControl('Record');
    await advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveTextContent('00:03');
  });

  it('shows the last take as processing during its render', async () => {
    await renderApp();

    await recordTake(2000, HALF_RENDER_MS);

    expect(screen.getByLabelText('Last take')).toHaveAccessibilityValue({ text: 'Processing' });
  });

  it('shows the last take as ready after its render', async () => {
    await renderApp();

    await recordTake(2000, HALF_RENDER_MS);

    await advanceTime(3000);
    expect(screen.getByLabelText('Last take')).toHaveAccessibilityValue({ text: 'Ready' });
  });

  it('is disabled below 200 MB of free space', async () => {
    const services = createFakeServices();
    services.storage.setFreeBytes(150_000_000);

    await renderApp({ services });

    expect(screen.getByText('Storage nearly full')).toBeOnTheScreen();
    expect(screen.getByLabelText('Record')).toBeDisabled();
  });
});

describe('status', () => {
  it('shows that the free Follow is available', async () => {
    await renderApp();

    expect(screen.getByText('1 free Follow left today')).toBeOnTheScreen();
  });

  it('shows when the free Follow has been used', async () => {
    await renderApp();

    await recordTake(11_000);

    expect(screen.getByText('No free Follow left today')).toBeOnTheScreen();
  });

  it('shows no quota with Pro', async () => {
    await renderApp({ isPro: true });

    expect(screen.queryByText(/free Follow/)).toBeNull();
  });

  it('suggests turning an upright phone in Follow', async () => {
    const { services } = await renderApp();

    await rotatePhone(services, 'portrait');

    expect(screen.getByText('Turn sideways to get both')).toBeOnTheScreen();
  });

  it('shows the muted badge while the microphone is interrupted', async () => {
    const { services } = await renderApp();

    await act(() => services.camera.setAudioInterrupted(true));

    expect(screen.getByText('Muted')).toBeOnTheScreen();
  });

  it('names the cause of an interruption', async () => {
    const { services } = await renderApp();

    await act(() => services.camera.setCameraInterruption('in_use_by_other_app'));

    expect(screen.getByText('Another app has the camera')).toBeOnTheScreen();
  });

  it('announces an interruption to screen readers', async () => {
    const { services } = await renderApp();
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await act(() => services.camera.setCameraInterruption('in_use_by_other_app'));

    expect(announce).toHaveBeenCalledWith('Another app has the camera');
  });

  it('restarts a failed camera with "Try again"', async () => {
    const { services } = await renderApp();
    await act(() => services.camera.failSession());

    await pressControl('Try again');

    expect(screen.getByLabelText('Record')).toBeEnabled();
  });
});

describe('visibility', () => {
  it.each([
    [['/pro'], true],
    [['/library'], false],
    [['/library', '/pro'], false],
  ])('under the routes %j, isRunning=%s', async (pathnames, expectedIsRunning) => {
    const { services } = await renderApp();

    for (const pathname of pathnames) await act(() => router.push(pathname));
    await advanceTime(500);

    expect(services.camera.getConfiguration() !== null).toBe(expectedIsRunning);
  });
});

describe('a volume button', () => {
  it('records on Camera', async () => {
    const { services } = await renderApp();

    await act(() => services.camera.pressHardwareButton('volume_up'));
    await advanceTime(0);

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  it.each(['/library', '/pro'])('does not record on %s', async (initialUrl) => {
    const { services, workflows } = await renderApp({ initialUrl });

    await act(() => services.camera.pressHardwareButton('volume_up'));

    expect(workflows.recorder.state.getState().phase).toBe('idle');
  });
});
