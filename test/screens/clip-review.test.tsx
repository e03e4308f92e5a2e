import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../support/screens/advance-time';
import { pressButton, pressOption } from '../support/screens/controls';
import { FULL_PROCESSING_MS, HALF_RENDER_MS, recordTake } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';
import type { LaunchOptions } from '../support/workflows/launch-workflows';
import { readVideo } from '../support/workflows/read-media';

const DAY_MS = 86_400_000;

async function openNewTake(processingMs = FULL_PROCESSING_MS, options: LaunchOptions = {}) {
  const app = await renderApp(options);
  await recordTake(3000, processingMs);
  await pressButton('Last take');
  return app;
}

async function openBlockedTake() {
  const app = await renderApp();
  await recordTake(11_000);
  await recordTake(11_000);
  await pressButton('Last take');
  return app;
}

function getPlayerUri() {
  return screen.getByTestId('video-player').props.uri as string;
}

function getSaveVerticalButton() {
  return screen.getByRole('button', { name: 'Save vertical to Photos' });
}

it('plays the vertical file of a finished Follow take', async () => {
  const { services } = await openNewTake();

  expect(readVideo(services, getPlayerUri()).width).toBe(1080);
});

it('plays the source file after switching to Horizontal', async () => {
  const { services } = await openNewTake();

  await pressOption('radio', 'Horizontal');

  expect(readVideo(services, getPlayerUri()).width).toBe(3840);
});

it('plays the vertical from the source file while it renders', async () => {
  const { services } = await openNewTake(HALF_RENDER_MS);

  expect(screen.getByRole('radio', { name: 'Vertical' })).toBeChecked();
  expect(readVideo(services, getPlayerUri()).width).toBe(3840);
});

it('shows progress and disables saving while the vertical renders', async () => {
  await openNewTake(HALF_RENDER_MS);

  expect(screen.getByRole('progressbar', { name: 'Making vertical' })).toBeOnTheScreen();
  expect(getSaveVerticalButton()).toBeDisabled();
});

it('offers the vertical again after its render is cancelled', async () => {
  await openNewTake(HALF_RENDER_MS);

  await pressButton('Cancel vertical');
  await advanceTime(HALF_RENDER_MS);

  expect(screen.getByRole('button', { name: 'Make vertical' })).toBeOnTheScreen();
});

it('pauses the player', async () => {
  await openNewTake();

  await pressButton('Pause');

  expect(screen.getByTestId('video-player')).toHaveProp('isPlaying', false);
});

it('says so when the file cannot be played', async () => {
  await openNewTake();

  await fireEvent(screen.getByTestId('video-player'), 'error');

  expect(screen.getByText('Can’t play this take')).toBeOnTheScreen();
});

it('shows that the vertical is saved', async () => {
  await openNewTake();

  await pressButton('Save vertical to Photos');

  expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
});

it('shares the version on screen', async () => {
  const { services } = await openNewTake();
  await pressOption('radio', 'Horizontal');

  await pressButton('Share');

  expect(services.sharing.sharedUris).toEqual([getPlayerUri()]);
});

it('keeps the copy in Photos when the take is deleted', async () => {
  const { services } = await openNewTake();

  await pressButton('Delete');
  await pressButton('Delete take');

  expect(screen.queryByRole('button', { name: 'Last take' })).not.toBeOnTheScreen();
  expect(services.photoLibrary.listAssets()).toHaveLength(1);
});

it('makes a vertical from a Video take on request', async () => {
  await openNewTake(FULL_PROCESSING_MS, { settings: { mode: 'video' } });

  await pressOption('radio', 'Vertical');
  await pressButton('Make vertical');
  await advanceTime(FULL_PROCESSING_MS);

  expect(getSaveVerticalButton()).toBeEnabled();
});

it('plays no preview of a blocked vertical', async () => {
  await openBlockedTake();

  expect(screen.queryByTestId('video-player')).not.toBeOnTheScreen();
});

it('renders a blocked vertical once Pro is owned', async () => {
  const { services } = await openBlockedTake();

  await act(() => services.purchases.setOwnership('purchase'));
  await advanceTime(FULL_PROCESSING_MS);

  expect(getSaveVerticalButton()).toBeEnabled();
});

it('renders a blocked vertical on a tap the next day', async () => {
  const { services } = await openBlockedTake();
  services.clock.setTimeMs(services.clock.getTimeMs() + DAY_MS);
  await advanceTime(30_000);

  await pressButton('Make vertical');
  await advanceTime(FULL_PROCESSING_MS);

  expect(getSaveVerticalButton()).toBeEnabled();
});

it('explains a link to a take that does not exist', async () => {
  await renderApp({ initialUrl: '/takes/unknown' });

  expect(screen.getByText('This take isn’t here')).toBeOnTheScreen();
});

it('shares the recorded file of a take whose video could not be made', async () => {
  const { services } = await renderApp({ settings: { mode: 'slowmo' } });
  services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED');
  await recordTake(1000);
  await pressButton('Last take');

  await pressButton('Share');

  expect(services.sharing.sharedUris).toEqual([expect.stringContaining('/source.mov')]);
});

it('says beforehand that Make vertical uses the free Follow', async () => {
  await renderApp({ settings: { mode: 'video' } });
  await recordTake(11_000);
  await pressButton('Last take');

  await pressOption('radio', 'Vertical');

  expect(screen.getByText(/It uses today’s free Follow/)).toBeOnTheScreen();
});
