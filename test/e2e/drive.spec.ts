import { expect } from '@playwright/test';

import { getButton, openCamera, startRecording } from './support/app';
import { test } from './support/fixtures';
import { readVideo } from './support/read-video';
import { DRIVE_DIRECTORY_URI } from '../fakes/fake-disk';

/** More than the container's header, so that the file holds a fragment. */
const MIN_FILE_SIZE_BYTES = 20_000;

test('a removed drive holds a playable file of the reported length', async ({ page }) => {
  await openCamera(page);
  await page.evaluate(() => {
    window.dev.services.storage.connectDrive();
    return window.dev.workflows.settingsEditor.pickDrive();
  });
  await startRecording(page);
  const uri = await page.evaluate(
    (directoryUri) => window.dev.services.disk.listUris(directoryUri)[0]!,
    DRIVE_DIRECTORY_URI,
  );
  const readSizeBytes = () =>
    page.evaluate((uri) => window.dev.services.disk.getSizeBytes(uri), uri);
  await expect.poll(readSizeBytes).toBeGreaterThan(MIN_FILE_SIZE_BYTES);

  await page.evaluate(() => window.dev.services.storage.disconnectDrive());

  const message = await page
    .getByText(/^Drive disconnected; take saved up to \d\d:\d\d$/)
    .innerText();
  await expect(getButton(page, 'Record')).toBeVisible();
  const { durationMs, frames } = await readVideo(page, uri, [500]);
  const reportedSec = 60 * Number(message.slice(-5, -3)) + Number(message.slice(-2));
  expect(frames).toHaveLength(1);
  expect(Math.abs(durationMs / 1000 - reportedSec)).toBeLessThanOrEqual(1);
});
