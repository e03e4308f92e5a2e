import { getSettings, updateSettings } from '@/store/settings';

import {
  finishProcessing,
  launchRecorder,
  relaunchRecorder,
} from '../support/workflows/launch-recorder';

const CORRUPT_CONTENTS = 'These bytes have no SQLite header.';
const PAGE_SIZE_BYTES = 4096;

describe('with a corrupt library.db', () => {
  async function launchWithCorruptLibrary() {
    const firstApp = await launchRecorder();
    const take = firstApp.getTake(await firstApp.recordTake(11_000))!;
    await firstApp.services.files.writeFile('takes/library.db', CORRUPT_CONTENTS);
    return { app: await relaunchRecorder(firstApp), take };
  }

  it('rebuilds the takes', async () => {
    const { app, take } = await launchWithCorruptLibrary();

    expect(app.getTake(take.id)).toEqual(take);
  });

  it('restores the used quota', async () => {
    const { app, take } = await launchWithCorruptLibrary();

    expect(app.isQuotaUsed(take.createdAt)).toBe(true);
  });

  it('reports the repair', async () => {
    const { app } = await launchWithCorruptLibrary();

    expect(app.getMessages()).toEqual([
      'Your Library’s records were damaged and have been rebuilt. Your takes are safe.',
    ]);
  });

  it('opens normally at the next launch', async () => {
    const { app } = await launchWithCorruptLibrary();

    expect((await relaunchRecorder(app)).getMessages()).toEqual([]);
  });

  it('keeps each corrupt file', async () => {
    const { app } = await launchWithCorruptLibrary();
    await app.services.files.writeFile('takes/library.db', 'Second corruption');

    const { files } = (await relaunchRecorder(app)).services;

    expect(await files.readText('takes/library.db.corrupt-1')).toBe(CORRUPT_CONTENTS);
    expect(await files.readText('takes/library.db.corrupt-2')).toBe('Second corruption');
  });
});

describe('with one corrupt page in preferences.db', () => {
  /** Each script fills one page. The page of the second script is erased. */
  async function launchWithCorruptScript() {
    const firstApp = await launchRecorder({ settings: { fps: 60 } });
    for (const title of ['first', 'second', 'third']) {
      const body = `Body of ${title}`.padEnd(3000, '.');
      firstApp.store.preferences.tables.setRow('scripts', title, { title, body });
    }
    await firstApp.store.preferences.flushChanges();

    const { disk, files } = firstApp.services;
    const bytes = disk.readFile(files.getUri('preferences.db'))!;
    const pageIndex = Math.floor(Buffer.from(bytes).indexOf('Body of second') / PAGE_SIZE_BYTES);
    bytes.fill(0, pageIndex * PAGE_SIZE_BYTES, (pageIndex + 1) * PAGE_SIZE_BYTES);
    return relaunchRecorder(firstApp);
  }

  it('keeps the scripts of the other pages', async () => {
    const { store } = await relaunchRecorder(await launchWithCorruptScript());

    expect(store.preferences.tables.getRowIds('scripts')).toEqual(['first', 'third']);
  });

  it('keeps the settings', async () => {
    const { store } = await launchWithCorruptScript();

    expect(getSettings(store).fps).toBe(60);
  });

  it('saves later changes', async () => {
    const app = await launchWithCorruptScript();
    updateSettings(app.store, { fps: 24 });
    await finishProcessing();

    expect(getSettings((await relaunchRecorder(app)).store).fps).toBe(24);
  });
});
