import { screen } from '@testing-library/react-native';

import { getCenterX } from '@/domain/tracking/box-geometry';

import { createVideoFile } from '../fakes/media/media-descriptor';
import { PHONES } from '../fakes/phones/phones';
import { twoStandingScene } from '../fakes/scenes';
import { advanceTime } from '../support/screens/advance-time';
import {
  buyPro,
  fireAccessibilityAction,
  pressButton,
  pressControl,
  selectMode,
} from '../support/screens/controls';
import { fireGesture } from '../support/screens/gestures';
import { renderApp } from '../support/screens/render-app';
import { readSavedPhotos } from '../support/workflows/read-media';

describe('mode chips', () => {
  it.each([
    { phone: PHONES.pro, chipCount: 9 },
    { phone: PHONES.midRange, chipCount: 8 },
    { phone: PHONES.old, chipCount: 7 },
  ])('offers $chipCount modes on $phone.model', async ({ phone, chipCount }) => {
    await renderApp({ phone });

    expect(screen.getAllByRole('tab')).toHaveLength(chipCount);
  });

  it('continues to a Pro mode after a purchase', async () => {
    await renderApp();

    await selectMode('Dual, Pro');
    await buyPro();

    expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Dual');
  });
});

describe('options', () => {
  it.each([
    { mode: 'photo', label: 'RAW' },
    { mode: 'photo', label: '48 MP' },
    { mode: 'timelapse', label: '5-second interval' },
  ] as const)('turns on $label after a purchase', async ({ mode, label }) => {
    await renderApp({ settings: { mode } });

    await pressControl(`${label}, Pro`);
    await buyPro();

    expect(screen.getByLabelText(label)).toBeChecked();
  });

  it('selects 240 fps', async () => {
    const { services } = await renderApp({ settings: { mode: 'slowmo' } });

    await pressControl('240 fps');

    expect(services.camera.getConfiguration()?.fps).toBe(240);
  });

  it('sets the Cinematic aperture', async () => {
    const { services } = await renderApp({ isPro: true, settings: { mode: 'cinematic' } });

    await pressControl('f/5.6');

    expect(services.camera.getControls().aperture).toBe(5.6);
  });
});

describe('self-timer', () => {
  async function startCountdown() {
    await renderApp();
    await pressButton('Self-timer, off');
    await pressButton('Record');
    await advanceTime(1000);
  }

  it('shows the remaining seconds', async () => {
    await startCountdown();

    expect(screen.getByLabelText('Starting in 2')).toHaveTextContent('2');
  });

  it('is cancelled by a second press', async () => {
    await startCountdown();

    await pressButton('Cancel countdown');
    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });
});

describe('inset', () => {
  const options = { isPro: true, settings: { mode: 'dual' } } as const;

  it('cycles through its shapes with taps', async () => {
    await renderApp(options);

    for (const text of ['Rectangle', 'Rounded', 'Circle']) {
      await fireGesture('inset-tap');
      expect(screen.getByLabelText('Inset')).toHaveAccessibilityValue({ text });
    }
  });

  it('moves to the other side when the teleprompter would cover it', async () => {
    const { workflows } = await renderApp(options);

    await pressButton('Teleprompter');

    expect(workflows.inset.state.getState().x).toBeGreaterThan(0.7);
  });

  it('moves with an accessibility action', async () => {
    const { workflows } = await renderApp(options);

    await fireAccessibilityAction(screen.getByLabelText('Inset'), 'bottomRight');

    expect(workflows.inset.state.getState()).toEqual({ x: 1, y: 1, shape: 'circle' });
  });
});

it('shows the camera over the chosen video in Reaction', async () => {
  const { services } = await renderApp({ settings: { mode: 'reaction' } });
  services.videoPicker.setNextVideo(createVideoFile());

  await pressButton('Choose video');

  const [background, inset] = screen.getAllByTestId('camera-preview');
  expect(background).toHaveProp('source', 'reaction_clip');
  expect(inset).toHaveProp('source', 'primary');
});

it('shows the length of a timelapse while it records', async () => {
  await renderApp({ settings: { mode: 'timelapse' } });

  await pressButton('Record');
  await advanceTime(6100);

  expect(screen.getByText('0.4 s of video')).toBeOnTheScreen();
});

it('centers the photo copy on a tapped ring', async () => {
  const { services } = await renderApp({ scene: twoStandingScene, settings: { mode: 'photo' } });
  await pressControl('Follow person 2');

  await pressControl('Take photo');

  expect(getCenterX(readSavedPhotos(services)[1]!.cropRect!)).toBeCloseTo(0.75);
});

it('shows a RAW photo as a still in Clip review', async () => {
  await renderApp({ isPro: true, settings: { mode: 'photo', isRawPhoto: true } });
  await pressControl('Take photo');

  await pressButton('Last take');

  expect(screen.getByText('Photo · 12 MP · RAW')).toBeOnTheScreen();
  expect(screen.queryByTestId('video-player')).toBeNull();
});
