import { fireEvent, screen } from '@testing-library/react-native';

import { createVideoFile } from '../fakes/media/media-descriptor';
import { advanceTime } from '../support/screens/advance-time';
import { pressButton } from '../support/screens/controls';
import { FULL_PROCESSING_MS, HALF_RENDER_MS, recordTake } from '../support/screens/record-take';
import { renderApp } from '../support/screens/render-app';

async function openLibraryWithFailedTake() {
  const { services } = await renderApp();
  services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED');
  await recordTake(3000);
  await pressButton('Library');
}

it('leads from the empty state to the camera', async () => {
  const { view } = await renderApp({ initialUrl: '/library' });

  await pressButton('Open camera');

  expect(view.getPathname()).toBe('/');
});

it('shows Processing while a vertical renders', async () => {
  await renderApp();
  await recordTake(3000, HALF_RENDER_MS);

  await pressButton('Library');

  expect(screen.getByText('Processing')).toBeOnTheScreen();
});

it('shows Failed after a render fails', async () => {
  await openLibraryWithFailedTake();

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

it('finishes a failed take on Retry', async () => {
  await openLibraryWithFailedTake();

  await pressButton('Retry');
  await advanceTime(FULL_PROCESSING_MS);

  expect(screen.getByText('Ready')).toBeOnTheScreen();
});

it('opens a take in Clip review', async () => {
  const { view } = await renderApp();
  await recordTake(3000);
  await pressButton('Library');

  await pressButton(/^Follow ·/);

  expect(view.getPathname()).toMatch(/^\/takes\//);
});

it('deletes only the selected takes', async () => {
  await renderApp();
  for (let takeIndex = 0; takeIndex < 3; takeIndex++) await recordTake(1000);
  await pressButton('Library');

  await pressButton('Select');
  await fireEvent.press(screen.getAllByRole('checkbox')[0]!);
  await fireEvent.press(screen.getAllByRole('checkbox')[2]!);
  await pressButton('Delete');
  await pressButton('Delete takes');

  expect(screen.getByText(/^1 take ·/)).toBeOnTheScreen();
});

describe('after a slow import', () => {
  const IMPORT_DURATION_MS = 2000;

  async function startImport() {
    const { services } = await renderApp({ initialUrl: '/library' });
    services.videoPicker.setNextVideo(createVideoFile());
    const pickedVideo = await services.videoPicker.pickVideo();
    jest
      .spyOn(services.videoPicker, 'pickVideo')
      .mockReturnValue(
        new Promise((resolve) => setTimeout(() => resolve(pickedVideo), IMPORT_DURATION_MS)),
      );
    await pressButton('Import video');
  }

  it('opens the video', async () => {
    await startImport();

    await advanceTime(IMPORT_DURATION_MS + FULL_PROCESSING_MS);

    expect(screen.getByRole('button', { name: 'Make vertical' })).toBeOnTheScreen();
  });

  it('stays on the camera when the user has returned to it', async () => {
    await startImport();

    await pressButton('Back');
    await advanceTime(IMPORT_DURATION_MS + FULL_PROCESSING_MS);

    expect(screen.getByRole('button', { name: 'Record' })).toBeOnTheScreen();
  });
});
