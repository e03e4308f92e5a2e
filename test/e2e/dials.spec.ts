import { expect, type Page } from '@playwright/test';

import { getButton, grantPro, openCamera } from './support/app';
import { test } from './support/fixtures';

const ISO_STEP_WIDTH = 16;
const WHITE_BALANCE_STEP_WIDTH = 8;

const countTicks = (page: Page) =>
  page.evaluate(
    () => window.dev.services.haptics.playedKinds.filter((kind) => kind === 'tick').length,
  );

const readControls = (page: Page) => page.evaluate(() => window.dev.services.camera.getControls());

/** Presses the dial and moves left by `distance` points, without releasing it. */
async function dragDial(page: Page, name: string, distance: number): Promise<void> {
  const dial = page.getByRole('slider', { name });
  await dial.hover();
  const { x, y, width, height } = (await dial.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: distance / 2 });
}

test('a purchase continues to the ISO dial, which ticks once per step', async ({ page }) => {
  await openCamera(page, { scene: 'empty' });
  await getButton(page, 'ISO').click();
  await page.getByRole('button', { name: /^Buy Pro/ }).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '200');
  const initialTickCount = await countTicks(page);

  await dragDial(page, 'ISO dial', 6 * ISO_STEP_WIDTH);

  await expect.poll(async () => (await readControls(page)).exposure?.iso).toBe(800);
  expect((await countTicks(page)) - initialTickCount).toBe(6);
});

test('a flick carries the dial past the finger, with one tick per step', async ({ page }) => {
  const draggedStepCount = 12;
  await openCamera(page, { scene: 'empty' });
  await grantPro(page);
  await getButton(page, 'White balance').click();
  const dial = page.getByRole('slider');
  await expect(dial).toHaveAttribute('aria-valuetext', '5200K');
  const initialTickCount = await countTicks(page);
  const box = (await dial.boundingBox())!;

  // Explicit timestamps make the release velocity independent of the machine's load.
  const session = await page.context().newCDPSession(page);
  const startTimeSec = Date.now() / 1000;
  const sendMouseEvent = (
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    stepIndex: number,
  ) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      clickCount: 1,
      x: box.x + box.width / 2 - stepIndex * WHITE_BALANCE_STEP_WIDTH,
      y: box.y + box.height / 2,
      timestamp: startTimeSec + stepIndex * 0.01,
    });
  await sendMouseEvent('mousePressed', 0);
  for (let stepIndex = 1; stepIndex <= draggedStepCount; stepIndex++) {
    await sendMouseEvent('mouseMoved', stepIndex);
  }
  await sendMouseEvent('mouseReleased', draggedStepCount);

  await expect(async () => {
    const stepCount = ((await readControls(page)).whiteBalanceKelvin! - 5200) / 50;
    expect(stepCount).toBeGreaterThan(draggedStepCount + 5);
    expect((await countTicks(page)) - initialTickCount).toBe(stepCount);
  }).toPass({ timeout: 60_000 });
});
