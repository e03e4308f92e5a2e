import { expect, type Page } from '@playwright/test';

import {
  getButton,
  getVerticalUri,
  openCamera,
  recordTake,
  startRecording,
  waitUntilReady,
} from './support/app';
import { test } from './support/fixtures';
import { findColorCenterX, type Frame, listTimesMs, readVideo } from './support/read-video';
import { FIRST_PERSON_JACKET, SECOND_PERSON_JACKET } from './support/scene-colors';
import type { Rgb } from '../fakes/scenes';

/** Returns the times of the frames that lack `jacketColor` in their middle 60%. */
function listMissTimesMs(frames: Frame[], jacketColor: Rgb): number[] {
  return frames
    .filter((frame) => Math.abs((findColorCenterX(frame, jacketColor) ?? Infinity) - 0.5) > 0.3)
    .map(({ tMs }) => tMs);
}

function readQuotaRows(page: Page) {
  return page.evaluate(() =>
    Object.values(window.dev.workflows.store.library.tables.getTable('followQuota')),
  );
}

test('acceptance 2: the free tier follows one walker a day and blocks the next take', async ({
  page,
}) => {
  await openCamera(page, { scene: 'oneWalker' });
  // Midnight between the two takes would renew the quota.
  await page.evaluate(() => window.dev.services.clock.setTimeMs(new Date().setHours(12)));

  await test.step('the first take gets a vertical that keeps the walker in frame', async () => {
    const take = await recordTake(page, 15_000);

    const vertical = await readVideo(
      page,
      await getVerticalUri(page, take),
      listTimesMs(0, 15_000, 500),
    );
    expect([vertical.width, vertical.height]).toEqual([1080, 1920]);
    expect(Math.abs(vertical.durationMs - take.capturedDurationMs)).toBeLessThan(100);
    expect(listMissTimesMs(vertical.frames, FIRST_PERSON_JACKET)).toEqual([]);
    expect(await readQuotaRows(page)).toEqual([{ used: 1, takeId: take.id }]);
  });

  await test.step('the second take is blocked and offers Pro', async () => {
    const take = await recordTake(page, 15_000);

    expect(take).toMatchObject({ verticalStatus: 'blocked', verticalPath: null });
    await getButton(page, 'Last take').click();
    await expect(
      page.getByText('Follow used today: Pro or tomorrow').filter({ visible: true }).first(),
    ).toBeVisible();
  });
});

test('acceptance 4: tapping the second ring at 5 s pans the vertical to that person', async ({
  page,
}) => {
  await openCamera(page, { scene: 'twoStanding' });
  const recording = await startRecording(page);

  await recording.waitUntil(5000);
  await getButton(page, 'Follow person 2').click();
  const settledMs = recording.getElapsedMs() + 2000;
  await recording.waitUntil(settledMs + 2000);
  await recording.stop();

  const uri = await getVerticalUri(page, await waitUntilReady(page, recording.takeId));
  const beforeTap = await readVideo(page, uri, listTimesMs(0, 5000, 1000));
  const duringPan = await readVideo(page, uri, listTimesMs(5000, settledMs, 100));
  const afterPan = await readVideo(page, uri, listTimesMs(settledMs, settledMs + 2000, 500));
  expect(listMissTimesMs(beforeTap.frames, FIRST_PERSON_JACKET)).toEqual([]);
  expect(listMissTimesMs(afterPan.frames, SECOND_PERSON_JACKET)).toEqual([]);
  // A cut would never show the empty space between the two people.
  const framesBetweenPeople = duringPan.frames.filter((frame) =>
    [FIRST_PERSON_JACKET, SECOND_PERSON_JACKET].every(
      (color) => findColorCenterX(frame, color) === null,
    ),
  );
  expect(framesBetweenPeople.length).toBeGreaterThan(0);
});
