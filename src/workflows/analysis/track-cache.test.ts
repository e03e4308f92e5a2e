import { appendTakeLog } from '@/workflows/takes/take-logs';

import { createTrackCache } from './track-cache';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { buildTestTake } from '../../../test/support/domain/build-test-take';

const TAKE = buildTestTake();

jest.useFakeTimers();

async function fillCache() {
  const { files } = createFakeServices();
  const cache = createTrackCache(files);
  const loadTracks = (take = TAKE) => cache.loadTracks(take, new AbortController().signal);
  return { files, loadTracks, cachedTracks: await loadTracks() };
}

it('reuses the tracks of the same take', async () => {
  const { loadTracks, cachedTracks } = await fillCache();

  expect(await loadTracks()).toBe(cachedTracks);
});

it('computes the tracks of another take', async () => {
  const { loadTracks, cachedTracks } = await fillCache();

  expect(await loadTracks(buildTestTake({ id: 'take-2' }))).not.toBe(cachedTracks);
});

it('computes the tracks again after the detections change', async () => {
  const { files, loadTracks, cachedTracks } = await fillCache();

  await appendTakeLog(files, TAKE.id, 'detections', { tMs: 0, detections: [] });

  expect(await loadTracks()).not.toBe(cachedTracks);
});

it('releases the tracks after 5 minutes', async () => {
  const { loadTracks, cachedTracks } = await fillCache();

  jest.advanceTimersByTime(300_000);

  expect(await loadTracks()).not.toBe(cachedTracks);
});
