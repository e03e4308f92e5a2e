import { clear, createStore, del, entries, set } from 'idb-keyval';

import { createFakeDisk, type FakeDisk } from '../../test/fakes/fake-disk';

const store = createStore('disk', 'files');

/** Loads the fake phone's files and databases from IndexedDB, and mirrors every change to it. */
export async function loadPersistentDisk(): Promise<FakeDisk> {
  const disk = createFakeDisk(await entries<string, Uint8Array>(store));
  disk.addChangeListener((uri) => {
    const bytes = disk.readFile(uri);
    void (bytes ? set(uri, bytes, store) : del(uri, store));
  });
  return disk;
}

export function erasePersistentDisk(): Promise<void> {
  return clear(store);
}
