import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { ServicesContext } from '@/services/services-context';

import { openAppStore } from './app-store';
import { chargeFollowQuota, useIsFreeFollowAvailable } from './follow-quota';
import { updateSettings, useSetting } from './settings';
import { StoreContext } from './store-context';
import { insertTake, useDatedTakeIds } from './takes';
import { createFakeServices } from '../../test/fakes/create-fake-services';
import { buildTestTake } from '../../test/support/domain/build-test-take';

async function renderStoreHook<Result>(useHook: () => Result) {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59, 45) });
  const services = createFakeServices({ timeMs: Date.now() });
  const store = await openAppStore(services, console.error);
  await store.library.waitUntilLoaded();
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesContext value={services}>
      <StoreContext value={store}>{children}</StoreContext>
    </ServicesContext>
  );
  const { result } = await renderHook(useHook, { wrapper });
  return { result, store };
}

it('lists takes newest first', async () => {
  const { result, store } = await renderStoreHook(useDatedTakeIds);

  await act(() => {
    for (const createdAt of [2, 3, 1])
      insertTake(store, buildTestTake({ id: `take-${createdAt}`, createdAt }));
  });

  expect(result.current.map(({ id }) => id)).toEqual(['take-3', 'take-2', 'take-1']);
});

it('reports a setting that is turned off against its default', async () => {
  const { result, store } = await renderStoreHook(() => useSetting('savesVideosToPhotoLibrary'));

  await act(() => updateSettings(store, { savesVideosToPhotoLibrary: false }));

  expect(result.current).toBe(false);
});

it('offers the free Follow again after midnight', async () => {
  const { result, store } = await renderStoreHook(useIsFreeFollowAvailable);
  await act(() =>
    chargeFollowQuota(store, { take: buildTestTake(), hasTarget: true, timeMs: Date.now() }),
  );
  expect(result.current).toBe(false);

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(result.current).toBe(true);
});
