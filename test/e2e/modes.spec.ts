import { expect, type Page } from '@playwright/test';

import type { Take } from '@/domain/take/take';

import {
  getButton,
  grantPro,
  openCamera,
  type Recording,
  recordTake,
  startRecording,
  waitUntilReady,
} from './support/app';
import { test } from './support/fixtures';
import {
  type InsetMeasurement,
  measureRenderedInset,
  measureShownInset,
} from './support/measure-inset';
import { readTracks } from './support/read-tracks';
import { findColorCenterX, type Frame, listTimesMs, readVideo } from './support/read-video';
import { FIRST_PERSON_JACKET, FRONT_VIEW_SWEATER } from './support/scene-colors';

async function selectMode(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
  await expect(page.getByRole('tab', { name, selected: true })).toBeVisible();
}

function getUris(page: Page, take: Take) {
  return page.evaluate(
    async (take) => ({
      renderedUri: await window.dev.workflows.takeActions.getTakeUri(take, 'original'),
      sourceUri: window.dev.services.files.getUri(take.sourcePath),
    }),
    take,
  );
}

function classifyView(frame: Frame): string {
  if (findColorCenterX(frame, FIRST_PERSON_JACKET) !== null) return 'back';
  return findColorCenterX(frame, FRONT_VIEW_SWEATER) === null ? 'none' : 'front';
}

/** Leaves the inset alone for a moment, and returns what was shown in the middle of it. */
async function sampleShownInset(page: Page, recording: Recording) {
  const tMs = recording.getElapsedMs() + 750;
  await recording.waitUntil(tMs + 750);
  return { tMs, shown: await measureShownInset(page) };
}

function expectSameInset(actual: InsetMeasurement, expected: InsetMeasurement): void {
  for (const edge of ['left', 'top', 'right', 'bottom'] as const) {
    expect(Math.abs(actual[edge] - expected[edge]), edge).toBeLessThan(0.01);
  }
  expect(actual.cornerRadius).toBeCloseTo(expected.cornerRadius, 1);
}

for (const phone of ['pro', 'old'] as const) {
  test(`acceptance 5: a Vlog file has both views and no gap (${phone} phone)`, async ({ page }) => {
    await openCamera(page, { scene: 'twoStanding', phone });
    await selectMode(page, 'Vlog');

    const recording = await startRecording(page);
    await recording.waitUntil(1000);
    await page.getByTestId('viewfinder').dblclick();
    await recording.waitUntil(recording.getElapsedMs() + 1500);
    await recording.stop();

    const take = await waitUntilReady(page, recording.takeId);
    const { sourceUri } = await getUris(page, take);
    const timesMs = listTimesMs(0, take.capturedDurationMs, 250);
    const { frames } = await readVideo(page, sourceUri, timesMs);
    const { video, audio } = await readTracks(page, sourceUri);
    expect([...new Set(frames.map(classifyView))]).toEqual(['back', 'front']);
    expect(video?.maxGapMs).toBeLessThan(500);
    expect(audio?.maxGapMs).toBeLessThan(50);
  });
}

test('in Vlog a single tap focuses and a double tap does not', async ({ page }) => {
  await openCamera(page, { scene: 'empty' });
  await selectMode(page, 'Vlog');
  const focusXs = await page.evaluateHandle(() => {
    const values = new Set<string>();
    window.dev.workflows.cameraSession.state.subscribe(({ controls: { focusPoint } }) => {
      if (focusPoint) values.add(focusPoint.x.toFixed(1));
    });
    return values;
  });

  await page.getByTestId('viewfinder').dblclick({ position: { x: 150, y: 200 } });
  await page.waitForFunction(
    () => window.dev.services.camera.getView('primary')?.position === 'front',
  );
  await page.getByTestId('viewfinder').click();

  await expect.poll(() => focusXs.evaluate((values) => [...values])).toEqual(['0.5']);
});

test('a Dual file shows the inset where and how the viewfinder did', async ({ page }) => {
  await openCamera(page, { scene: 'empty' });
  await grantPro(page);
  await selectMode(page, 'Dual');
  const inset = getButton(page, 'Inset');

  const recording = await startRecording(page);
  const initial = await sampleShownInset(page, recording);
  await inset.hover();
  await page.mouse.down();
  await page.mouse.move(560, 170, { steps: 8 });
  await page.mouse.up();
  const dragged = await sampleShownInset(page, recording);
  await inset.click();
  const rectangular = await sampleShownInset(page, recording);
  await inset.click();
  const rounded = await sampleShownInset(page, recording);
  await recording.stop();

  const samples = [initial, dragged, rectangular, rounded];
  const radii = samples.map(({ shown }) => shown.cornerRadius.toFixed(2));
  expect(radii).toEqual(['0.50', '0.50', '0.00', '0.16']);
  expect(dragged.shown.left - initial.shown.left).toBeGreaterThan(0.4);
  expect(await page.evaluate(() => window.dev.services.camera.getControls().focusPoint)).toBeNull();
  const uris = await getUris(page, await waitUntilReady(page, recording.takeId));
  for (const { tMs, shown } of samples) {
    expectSameInset(await measureRenderedInset(page, uris, tMs), shown);
  }
});

test('a Reaction file shows the user over the clip, also after the clip ends', async ({ page }) => {
  await openCamera(page, { scene: 'empty' });
  await selectMode(page, 'Video');
  const clipTake = await recordTake(page, 500);
  const { sourceUri } = await getUris(page, clipTake);
  const bytes = await page.evaluate((uri) => window.dev.services.disk.readFile(uri)!, sourceUri);
  await selectMode(page, 'Reaction');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose video').click();
  const file = { name: 'clip.mp4', mimeType: 'video/mp4', buffer: Buffer.from(bytes) };
  await (await fileChooser).setFiles(file);
  await expect(getButton(page, 'Change video')).toContainText('Change video');
  const shown = await measureShownInset(page);

  const take = await recordTake(page, clipTake.capturedDurationMs + 1000);

  const { renderedUri } = await getUris(page, take);
  for (const tMs of [0, clipTake.capturedDurationMs + 500]) {
    expectSameInset(await measureRenderedInset(page, { renderedUri, sourceUri }, tMs), shown);
  }
});

for (const { fps, slowdown } of [
  { fps: 120, slowdown: 2 },
  { fps: 240, slowdown: 4 },
]) {
  test(`Slow-mo at ${fps} fps plays ${slowdown} times as long, with its sound`, async ({
    page,
  }) => {
    await openCamera(page, { scene: 'empty' });
    await selectMode(page, 'Slow-mo');
    await page.getByRole('radio', { name: `${fps} fps` }).click();

    const take = await recordTake(page, 500);

    const { video, audio } = await readTracks(page, (await getUris(page, take)).renderedUri);
    const expectedMs = slowdown * take.capturedDurationMs;
    expect(Math.abs(video!.durationMs - expectedMs)).toBeLessThan(150);
    expect(Math.abs(audio!.durationMs - expectedMs)).toBeLessThan(150);
    expect(video!.maxGapMs).toBeCloseTo(1000 / 60, 0);
  });
}

for (const phone of ['pro', 'android'] as const) {
  test(`a timelapse plays two frames a second at 30 fps (${phone} phone)`, async ({ page }) => {
    await openCamera(page, { scene: 'empty', phone });
    await selectMode(page, 'Timelapse');

    const take = await recordTake(page, 4000);

    const { video } = await readTracks(page, (await getUris(page, take)).renderedUri);
    const frameCount = Math.ceil(take.capturedDurationMs / 500);
    expect(video!.packetCount).toBe(frameCount);
    expect(video!.durationMs).toBeCloseTo((frameCount * 1000) / 30, -1);
  });
}
