import { expect } from '@playwright/test';

import { getButton, openCamera } from './support/app';
import { test } from './support/fixtures';

test('a format chosen in Settings is on the monitor after a page reload', async ({ page }) => {
  await openCamera(page);
  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: '24' }).click();
  await page.getByRole('switch', { name: '10-bit HDR' }).click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Record')).toBeEnabled();

  await page.reload();

  await expect(page.getByText('4K 24 HEVC HDR')).toBeVisible();
});
