import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from '@playwright/test';

import type { Action } from './screen-state';

const START_TIME = new Date('2027-01-08T09:41:00');
const CLOCK_STEP_MS = 50;

/**
 * Makes the app's time advance only in `runActions`. A toast or a countdown then lasts for all of
 * its screenshots, and a take stays short, however slow the machine is.
 */
export async function pauseAppClock(page: Page): Promise<void> {
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(START_TIME);
}

/** Runs `actions` in order while the app's clock advances, at most as fast as real time. */
export async function runActions(page: Page, actions: Action[] = []): Promise<void> {
  let isRunning = true;

  async function advanceClock(): Promise<void> {
    while (isRunning) await Promise.all([page.clock.runFor(CLOCK_STEP_MS), sleep(CLOCK_STEP_MS)]);
  }

  async function runInOrder(): Promise<void> {
    try {
      for (const action of actions) await action(page);
    } finally {
      isRunning = false;
    }
  }

  await Promise.all([advanceClock(), runInOrder()]);
}
