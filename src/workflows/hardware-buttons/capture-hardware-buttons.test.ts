import type { Settings } from '@/domain/settings/settings';
import { updateSettings } from '@/store/settings';
import type { HardwareButton } from '@capture-engine/contract';

import { PHONES } from '../../../test/fakes/phones/phones';
import { launchRecorder } from '../../../test/support/workflows/launch-recorder';

async function launchWithButtons(settings: Partial<Settings> = {}) {
  // This phone distinguishes its camera button from its volume buttons.
  const app = await launchRecorder({ phone: PHONES.android, settings });
  const { camera } = app.services;
  app.captureHardwareButtons();
  await jest.advanceTimersByTimeAsync(0);

  async function holdButton(button: HardwareButton, durationMs = 100) {
    camera.emitHardwareButton(button, 'pressed');
    await jest.advanceTimersByTimeAsync(durationMs);
    camera.emitHardwareButton(button, 'released');
    await jest.advanceTimersByTimeAsync(500);
  }

  return { ...app, camera, holdButton, getPhase: () => app.recorder.state.getState().phase };
}

it.each(['camera', 'volume_up', 'volume_down'] as const)(
  'starts and stops a take with button=%s',
  async (button) => {
    const { holdButton, getPhase } = await launchWithButtons();

    await holdButton(button);
    expect(getPhase()).toBe('recording');
    await holdButton(button);
    expect(getPhase()).toBe('idle');
  },
);

it('ignores a cancelled press', async () => {
  const { camera, getPhase } = await launchWithButtons();

  camera.emitHardwareButton('camera', 'pressed');
  camera.emitHardwareButton('camera', 'cancelled');

  expect(getPhase()).toBe('idle');
});

it('treats two overlapping presses as one', async () => {
  const { camera, holdButton, getPhase } = await launchWithButtons();

  camera.emitHardwareButton('volume_up', 'pressed');
  await holdButton('volume_down');
  camera.emitHardwareButton('volume_up', 'released');

  expect(getPhase()).toBe('recording');
});

it('disables button capture in Reaction', async () => {
  const { camera, store } = await launchWithButtons();

  updateSettings(store, { mode: 'reaction' });
  await jest.advanceTimersByTimeAsync(0);

  expect(camera.getControls().isHardwareButtonCaptureEnabled).toBe(false);
});

describe('with volumeAction=zoom', () => {
  it('zooms for as long as a volume button is held', async () => {
    const { camera, holdButton } = await launchWithButtons({ volumeAction: 'zoom' });

    await holdButton('volume_up', 2000);
    expect(camera.getControls().zoomFactor).toBeCloseTo(4);
    await holdButton('volume_down', 1000);
    expect(camera.getControls().zoomFactor).toBeCloseTo(2);
  });

  it('records only with the camera button', async () => {
    const { holdButton, getPhase } = await launchWithButtons({ volumeAction: 'zoom' });

    await holdButton('volume_up');
    expect(getPhase()).toBe('idle');
    await holdButton('camera');
    expect(getPhase()).toBe('recording');
  });

  it('stops zooming in the background', async () => {
    const { camera, services } = await launchWithButtons({ volumeAction: 'zoom' });
    camera.emitHardwareButton('volume_up', 'pressed');
    await jest.advanceTimersByTimeAsync(1000);

    services.appState.setForeground(false);
    await jest.advanceTimersByTimeAsync(1000);

    expect(camera.getControls().zoomFactor).toBeCloseTo(2);
  });
});
