import { expect } from '@playwright/test';

import { getButton, openCamera, recordTake } from './support/app';
import { test } from './support/fixtures';

test('a take still plays after a page reload', async ({ page }) => {
  await openCamera(page);
  await recordTake(page, 2000);

  await page.reload();
  await getButton(page, 'Last take').click();

  const readPlaybackTimeSec = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await expect.poll(readPlaybackTimeSec).toBeGreaterThan(0.5);
});
