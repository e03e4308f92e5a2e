import type { Locator, Page } from '@playwright/test';

/** Saves scripts in list order. The id of each is its title. */
export async function addScripts(page: Page, bodyByTitle: Record<string, string>): Promise<void> {
  await page.evaluate((entries) => {
    const { tables } = window.dev.workflows.store.preferences;
    entries.forEach(([title, body], sortIndex) =>
      tables.setRow('scripts', title, { title, body, sortIndex, lastSpeedWpm: 120 }),
    );
  }, Object.entries(bodyByTitle));
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

const DRAG_STEP_COUNT = 8;
/** Slow enough that the release has no momentum. */
const DRAG_STEP_MS = 80;

/** Holds the center of `locator` for `holdMs`, then drags with a drawn frame after each step. */
export async function dragBy(
  locator: Locator,
  { deltaX = 0, deltaY = 0, holdMs = 0 },
): Promise<void> {
  const page = locator.page();
  await locator.hover();
  const { x, y } = await getCenter(locator);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    const fraction = stepIndex / DRAG_STEP_COUNT;
    await page.mouse.move(x + deltaX * fraction, y + deltaY * fraction);
    await page.waitForTimeout(DRAG_STEP_MS);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}
