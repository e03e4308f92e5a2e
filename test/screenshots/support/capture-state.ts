import { expect, type Page } from '@playwright/test';

import { waitForAppTime } from './actions';
import { pauseAppClock, runActions } from './app-clock';
import { listControlDefects } from './list-control-defects';
import type { ScreenState, StateSequence } from './screen-state';

const LAYOUT_DURATION_MS = 250;
const TRACKING_DURATION_MS = 1500;
const TRANSITION_DURATION_MS = 200;

const LANDSCAPE_SCREENS = [
  { name: 'small-landscape', width: 667, height: 375, keyboardHeight: 200 },
  { name: 'large-landscape', width: 956, height: 440, keyboardHeight: 209 },
];
const PORTRAIT_SCREENS = [
  { name: 'small-portrait', width: 375, height: 667, keyboardHeight: 260 },
  { name: 'large-portrait', width: 440, height: 956, keyboardHeight: 346 },
];

type Screen = (typeof PORTRAIT_SCREENS)[number];

async function applyScreen(page: Page, screen: Screen, state: ScreenState): Promise<void> {
  const { width, height, keyboardHeight } = screen;
  const wasPortrait = page.viewportSize()!.width < page.viewportSize()!.height;
  await page.setViewportSize({ width, height });
  await expect(page.locator('#phone')).toHaveCSS('width', `${width}px`);
  await page
    .locator('#root')
    .evaluate(
      (root, coveredHeight) => (root.style.height = `calc(100% - ${coveredHeight}px)`),
      state.hasKeyboard ? keyboardHeight : 0,
    );
  if (state.isLensOnRight && width > height) {
    await page.evaluate(() => window.dev.services.motion.setOrientation('landscape_right'));
  }
  await runActions(page, [waitForAppTime(LAYOUT_DURATION_MS)]);
  // A rotation restarts the tracker.
  if (wasPortrait && (await page.getByTestId('crop-rectangle').isVisible())) {
    await runActions(page, [waitForAppTime(TRACKING_DURATION_MS)]);
  }
}

export async function launchApp(page: Page, options: StateSequence['launchOptions']) {
  await pauseAppClock(page);
  await page.goto(`/?${new URLSearchParams({ scene: 'twoStanding', ...options }).toString()}`);
  await runActions(page, [() => expect(page.getByText('Film wide once.')).toBeVisible()]);
}

/** Writes `<pathPrefix>.<screen>.png` for each screen. It starts and ends in landscape. */
export async function captureState(page: Page, state: ScreenState, pathPrefix: string) {
  const screenGroups = state.isSetUpPerOrientation
    ? [PORTRAIT_SCREENS, LANDSCAPE_SCREENS]
    : [[...PORTRAIT_SCREENS, ...LANDSCAPE_SCREENS]];

  for (const screens of screenGroups) {
    if (state.isSetUpPerOrientation) await applyScreen(page, screens[0]!, state);
    await runActions(page, [...state.setup, waitForAppTime(TRANSITION_DURATION_MS)]);
    for (const screen of screens) {
      await applyScreen(page, screen, state);
      const path = `${pathPrefix}.${screen.name}.png`;
      await page.screenshot({ path });
      expect.soft(await listControlDefects(page), path).toEqual([]);
    }
    await runActions(page, state.teardown);
  }
}

/** Passes through a state without a screenshot, because later ones build on it. */
export function skipState(page: Page, { setup, teardown = [] }: ScreenState): Promise<void> {
  return runActions(page, [...setup, ...teardown]);
}
