import type { Page } from '@playwright/test';

import type { Take } from '@/domain/take/take';

import { runInApp, waitForAppTime } from './actions';
import type { Action } from './screen-state';
import { getButton, startRecording, waitUntilReady } from '../../e2e/support/app';

export const FAILED_VERTICAL: Partial<Take> = {
  status: 'failed',
  verticalStatus: 'failed',
  verticalPath: null,
  errorMessage: 'Couldn’t make the vertical. Your original is safe.',
};
export const PROCESSING_VERTICAL: Partial<Take> = {
  status: 'processing',
  verticalStatus: 'processing',
};
export const BLOCKED_VERTICAL: Partial<Take> = {
  status: 'ready',
  verticalStatus: 'blocked',
  verticalPath: null,
};

export function recordTake(durationMs: number): Action {
  return async (page) => {
    const recording = await startRecording(page);
    await waitForAppTime(durationMs)(page);
    await recording.stop();
    await waitUntilReady(page, recording.takeId);
  };
}

/** Also cancels their renders, which would slow the following states. */
export const deleteTakes = runInApp(({ workflows: { store, takeActions } }) =>
  takeActions.deleteTakes(store.library.tables.getRowIds('takes')),
);

export async function discardRecording(page: Page): Promise<void> {
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Record').waitFor();
  await deleteTakes(page);
}

/** Changes the stored row alone, so that a state lasts although no work is running. */
export function updateFirstTake(changes: Partial<Take>): Action {
  return (page) =>
    page.evaluate((cells) => {
      const { tables } = window.dev.workflows.store.library;
      tables.setPartialRow('takes', tables.getRowIds('takes')[0]!, cells);
    }, changes);
}

/** Adds rows that share the files of the first take, each three hours older than the last. */
export function copyFirstTake(...changesByCopy: Partial<Take>[]): Action {
  return (page) =>
    page.evaluate((copies) => {
      const { tables } = window.dev.workflows.store.library;
      const row = tables.getRow('takes', tables.getRowIds('takes')[0]!);
      copies.forEach((changes, index) => {
        const createdAt = Date.now() - (index + 1) * 3 * 3_600_000;
        tables.setRow('takes', `copy-${index}`, { ...row, createdAt, ...changes });
      });
    }, changesByCopy);
}

export const reportPartialProgress = runInApp(({ workflows: { store, processing } }) => {
  const takeIds = store.library.tables.getRowIds('takes');
  const progressByTakeId = Object.fromEntries(takeIds.map((takeId) => [takeId, 0.63]));
  processing.state.setState({ progressByTakeId });
});
