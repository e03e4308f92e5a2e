import { expect } from '@playwright/test';

import { getButton, openCamera, recordTake, waitUntilReady } from './support/app';
import { test } from './support/fixtures';

test('the main flows work offline and make no request', async ({ page, context }) => {
  await openCamera(page, { scene: 'twoStanding' });
  await context.setOffline(true);
  await page.evaluate(() => window.dev.services.purchases.setOnline(false));
  const requestedUrls: string[] = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));

  const take = await test.step('record a Follow take', () => recordTake(page, 2000));

  await test.step('retarget it', async () => {
    await getButton(page, 'Last take').click();
    await getButton(page, 'Retarget').click();
    await getButton(page, 'Follow person 2').click();
    await getButton(page, 'Done').click();
    await expect(getButton(page, 'Done')).toBeHidden();
    await waitUntilReady(page, take.id);
  });

  await test.step('save and delete it', async () => {
    await getButton(page, 'Save vertical to Photos').click();
    await expect(page.getByText('Saved to Photos')).toBeVisible();
    await getButton(page, 'Delete').click();
    await getButton(page, 'Delete take').click();
  });

  await test.step('write a script', async () => {
    await getButton(page, 'Scripts').click();
    await getButton(page, 'New').click();
    await page.getByRole('textbox', { name: 'Script' }).fill('Written offline');
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Edit Written offline')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('open Settings and Library', async () => {
    await getButton(page, 'Settings').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Library').click();
    await expect(getButton(page, 'Open camera')).toBeVisible();
  });

  // A `blob:` or `data:` URL reads the page's own memory.
  expect(requestedUrls.filter((url) => !/^(blob|data):/.test(url))).toEqual([]);
});
