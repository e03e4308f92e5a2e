import { expect, type Page } from '@playwright/test';

import { getButton, grantPro, openCamera } from './support/app';
import { test } from './support/fixtures';
import { addScripts, dragBy, getCenter } from './support/scripts';

const BODY = Array.from({ length: 500 }, (_, index) => `Line${index} of the script`).join('\n');

/** Returns how far the current word is below the reading line, in points. */
async function getCurrentWordOffset(page: Page): Promise<number> {
  const word = await getCenter(page.getByTestId('current-text'));
  const readingLine = await getCenter(page.getByTestId('reading-line'));
  return word.y - readingLine.y;
}

test.beforeEach(async ({ page }) => {
  await openCamera(page);
  await grantPro(page);
  await addScripts(page, { Sample: BODY });
  await getButton(page, 'Teleprompter').click();
});

test('the text scrolls with the current word, and stays where a tap pauses it', async ({
  page,
}) => {
  await getButton(page, 'Rehearse').click();
  await expect(page.getByTestId('read-text').nth(2)).toBeAttached();

  await page.getByLabel('Script text').click();
  await expect(page.getByText('Paused')).toBeVisible();
  // Text that kept scrolling would leave the expected range in this time.
  await page.waitForTimeout(3000);

  // A line starts on the reading line, and rises by one line and one gap while it is read.
  await expect(async () => {
    const offset = await getCurrentWordOffset(page);
    expect(offset).toBeGreaterThan(-44);
    expect(offset).toBeLessThan(5);
  }).toPass({ timeout: 60_000 });
});

test('a drag makes the line under the reading mark the current one', async ({ page }) => {
  await dragBy(page.getByLabel('Script text'), { deltaY: -140 });

  await expect(page.getByTestId('current-text')).toHaveText('Line3');
  await expect.poll(async () => Math.abs(await getCurrentWordOffset(page))).toBeLessThan(2);
});
