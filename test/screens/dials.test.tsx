import { act, fireEvent, screen } from '@testing-library/react-native';

import { PHONES } from '../fakes/phones/phones';
import { advanceTime } from '../support/screens/advance-time';
import { fireAccessibilityAction, pressButton } from '../support/screens/controls';
import { dragDial } from '../support/screens/gestures';
import { renderApp } from '../support/screens/render-app';
import type { LaunchOptions } from '../support/workflows/launch-workflows';

async function openDial(cellName: string, options: LaunchOptions = {}) {
  const app = await renderApp({ isPro: true, settings: { mode: 'video' }, ...options });
  await pressButton(cellName);
  return app;
}

async function startTake() {
  await pressButton('Record');
  await advanceTime(1000);
}

const queryDial = () => screen.queryByRole('adjustable', { name: /dial$/ });

describe('turning', () => {
  it('keeps one native command in flight, and then sends only the latest value', async () => {
    const { services } = await openDial('ISO');
    let finishCommand: (() => void) | undefined;
    const setCameraControls = jest
      .spyOn(services.camera, 'setCameraControls')
      .mockImplementation(() => new Promise((resolve) => (finishCommand = resolve)));
    const listSentIsos = () => setCameraControls.mock.calls.map(([{ exposure }]) => exposure?.iso);

    for (let dragIndex = 0; dragIndex < 6; dragIndex++) await dragDial(-16);
    expect(listSentIsos()).toHaveLength(1);

    finishCommand?.();
    await advanceTime(0);
    expect(listSentIsos().slice(1)).toEqual([800]);
  });

  it('continues after a flick', async () => {
    const { services } = await openDial('White balance');

    await dragDial(-8, -800);

    expect(services.camera.getControls().whiteBalanceKelvin).toBe(6250);
  });

  it('stops the shutter at one frame', async () => {
    await openDial('Shutter');

    await dragDial(-1000);

    expect(queryDial()).toHaveAccessibilityValue({ text: '1/30' });
  });

  it('steps with the actions of a screen reader', async () => {
    const { services } = await openDial('Focus');

    await fireAccessibilityAction(queryDial()!, 'decrement');

    expect(services.camera.getControls().focusPosition).toBe(0.59);
  });

  it('returns to automatic with "A"', async () => {
    const { services } = await openDial('ISO');
    await dragDial(-48);

    await pressButton('Automatic');

    expect(services.camera.getControls().exposure).toBeNull();
  });

  it('shows the shutter in degrees', async () => {
    await openDial('Shutter');

    await fireEvent.press(screen.getByRole('radio', { name: 'Degrees' }));

    expect(queryDial()).toHaveAccessibilityValue({ text: '180°' });
  });

  it('labels a shutter above the sensor limit as stacked', async () => {
    await openDial('Shutter', { settings: { mode: 'photo' } });

    await dragDial(-1000);

    expect(screen.getByRole('button', { name: 'Stacked shutter' })).toHaveTextContent('Stacked30s');
  });
});

describe('navigation', () => {
  it('changes to the dial of another cell', async () => {
    await openDial('ISO');

    await pressButton('Focus');

    expect(queryDial()).toHaveAccessibleName('Focus dial');
  });

  it.each(['Done', 'ISO'])('closes the ISO dial with the %s button', async (buttonName) => {
    await openDial('ISO');

    await pressButton(buttonName);

    expect(queryDial()).not.toBeOnTheScreen();
  });

  it('closes when the camera is interrupted', async () => {
    const { services } = await openDial('ISO');

    await act(() => services.camera.setCameraInterruption('phone_call'));

    expect(queryDial()).not.toBeOnTheScreen();
  });

  it('shows the Pro sheet for a link to a dial on the free tier', async () => {
    await renderApp({ initialUrl: '/dial?kind=iso' });

    expect(screen.getByText('Pro. Yours for good.')).toBeOnTheScreen();
  });
});

describe('recording', () => {
  it('starts a take and changes ISO while the dial stays open', async () => {
    const { services } = await openDial('ISO');

    await startTake();
    await dragDial(-48);

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeEnabled();
    expect(services.camera.getControls().exposure?.iso).toBe(400);
  });

  it('closes when a timelapse locks the exposure', async () => {
    const { workflows } = await openDial('ISO', { settings: { mode: 'timelapse' } });

    await act(() => workflows.recorder.pressShutter());
    await advanceTime(1000);

    expect(queryDial()).not.toBeOnTheScreen();
  });

  it('does not cover a free take with the Pro sheet', async () => {
    await renderApp();
    await startTake();

    await pressButton('ISO');

    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeEnabled();
  });
});

describe('an unavailable dial', () => {
  it('says that Cinematic is automatic', async () => {
    await openDial('ISO', { settings: { mode: 'cinematic' } });

    expect(screen.getByText('ISO is automatic in Cinematic')).toBeOnTheScreen();
  });

  it('names the limit of the lens instead of offering Pro', async () => {
    await openDial('White balance', { phone: PHONES.android, isPro: false });

    expect(screen.getByText('White balance can’t be set on this lens')).toBeOnTheScreen();
  });
});
