import { DEFAULT_SETTINGS } from '@/domain/settings/settings';

import { type AppStore, openAppStore } from './app-store';
import { getEntitlement, setEntitlement } from './entitlement';
import { getSettings, updateSettings } from './settings';
import { getTake, getTakeIds, insertTake, updateTake } from './takes';
import { createFakeServices } from '../../test/fakes/create-fake-services';
import { buildTestTake } from '../../test/support/domain/build-test-take';

async function openLoadedStore(services = createFakeServices()) {
  const store = await openAppStore(services, console.error);
  await store.library.waitUntilLoaded();
  return store;
}

async function reopenAfter(changeStore: (store: AppStore) => void) {
  const services = createFakeServices();
  const store = await openLoadedStore(services);
  changeStore(store);
  await Promise.all([store.preferences.flushChanges(), store.library.flushChanges()]);
  return openLoadedStore(services);
}

it('starts with the default settings', async () => {
  expect(getSettings(await openLoadedStore())).toEqual(DEFAULT_SETTINGS);
});

it('restores settings of every type', async () => {
  const changes = { fps: 60, resolution: 'hd', savesVideosToPhotoLibrary: false } as const;

  const store = await reopenAfter((firstStore) => updateSettings(firstStore, changes));

  expect(getSettings(store)).toEqual({ ...DEFAULT_SETTINGS, ...changes });
});

it('restores a setting that was cleared', async () => {
  const store = await reopenAfter((firstStore) => {
    updateSettings(firstStore, { audioInputId: 'usb' });
    updateSettings(firstStore, { audioInputId: null });
  });

  expect(getSettings(store).audioInputId).toBeNull();
});

it('restores Pro', async () => {
  const entitlement = { isPro: true, source: 'family', verifiedAt: 1_800_000_000_000 } as const;

  const store = await reopenAfter((firstStore) => setEntitlement(firstStore, entitlement));

  expect(getEntitlement(store)).toEqual(entitlement);
});

it('restores every field of a take', async () => {
  const take = buildTestTake({ followCounted: true, thumbnailCropCenterX: 0.25 });

  const store = await reopenAfter((firstStore) => insertTake(firstStore, take));

  expect(getTake(store, take.id)).toEqual(take);
});

it('restores a library with more cells than one SQL statement can hold', async () => {
  const store = await reopenAfter((firstStore) => {
    for (let index = 0; index < 1200; index++) {
      insertTake(firstStore, buildTestTake({ id: `take-${index}` }));
    }
  });

  expect(getTakeIds(store)).toHaveLength(1200);
});

it.each(['"; DROP TABLE scripts; --', '007', 'مرحبا 👩‍👩‍👧\n你好'])(
  'restores the script text %j',
  async (body) => {
    const store = await reopenAfter(({ preferences }) =>
      preferences.tables.setRow('scripts', 'a', { body }),
    );

    expect(store.preferences.tables.getCell('scripts', 'a', 'body')).toBe(body);
  },
);

it('does not recreate a deleted take through an update', async () => {
  const store = await openLoadedStore();

  updateTake(store, 'deleted', { status: 'ready' });

  expect(getTake(store, 'deleted')).toBeNull();
});

it('opens without waiting for the library', async () => {
  const services = createFakeServices();
  jest.spyOn(services.files, 'createDirectory').mockReturnValue(new Promise(() => undefined));

  const store = await openAppStore(services, console.error);

  expect(store.library.state.getState().loadStatus).toBe('loading');
});

it('excludes the takes directory from backups', async () => {
  const services = createFakeServices();

  await openLoadedStore(services);

  expect(services.storage.backupExclusionUris).toEqual(['file:///app/takes']);
});
