import { expect, type Locator, type Page } from '@playwright/test';

import type { Take } from '@/domain/take/take';

import type { LaunchOptions } from '../../../dev/simulator/launch-options';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Starts a fresh install, grants every permission and waits for the Camera screen. */
export async function openCamera(page: Page, options: Partial<LaunchOptions> = {}): Promise<void> {
  await page.goto(`/?${new URLSearchParams(options).toString()}`);
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Record')).toBeEnabled();
}

export async function grantPro(page: Page): Promise<void> {
  await page.evaluate(() => window.dev.services.purchases.setOwnership('purchase'));
}

export interface Recording {
  takeId: string;
  getElapsedMs(): number;
  waitUntil(tMs: number): Promise<void>;
  stop(): Promise<void>;
}

export async function startRecording(page: Page): Promise<Recording> {
  const start = await page.evaluateHandle(() => ({
    promise: new Promise<{ takeId: string; startTimeMs: number }>((resolve) => {
      window.dev.services.camera.addListener('onRecordingStarted', ({ takeId }) =>
        resolve({ takeId, startTimeMs: Date.now() }),
      );
    }),
  }));
  await getButton(page, 'Record').click();
  await expect(getButton(page, 'Stop recording')).toBeEnabled();
  const { takeId, startTimeMs } = await start.evaluate(({ promise }) => promise);
  const getElapsedMs = () => Date.now() - startTimeMs;

  return {
    takeId,
    getElapsedMs,
    waitUntil: (tMs) => page.waitForTimeout(Math.max(0, tMs - getElapsedMs())),
    stop: () => getButton(page, 'Stop recording').click(),
  };
}

export async function waitUntilReady(page: Page, takeId: string): Promise<Take> {
  const readTake = () =>
    page.evaluate(
      (id) => ({ ...window.dev.workflows.store.library.tables.getRow('takes', id), id }) as Take,
      takeId,
    );
  await expect.poll(async () => (await readTake()).status, { timeout: 0 }).toMatch(/ready|failed/);
  const { errors } = await page.evaluate(() => window.dev.workflows.diagnosticsLog.getEntries());
  expect(errors).toEqual([]);
  const take = await readTake();
  expect(take.status).toBe('ready');
  return take;
}

/** Records in the current mode, and resolves with the take once it is Ready. */
export async function recordTake(page: Page, durationMs: number): Promise<Take> {
  const recording = await startRecording(page);
  await recording.waitUntil(durationMs);
  await recording.stop();
  return waitUntilReady(page, recording.takeId);
}

export function getVerticalUri(page: Page, take: Take): Promise<string> {
  return page.evaluate(
    (take) => window.dev.workflows.takeActions.getTakeUri(take, 'vertical'),
    take,
  );
}
