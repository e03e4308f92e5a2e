import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';

import { openAppStore } from '@/store/app-store';

import { listTakes, listViolations } from './support/invariants';
import { createFakeServices } from '../fakes/create-fake-services';
import { createFakeDisk, DRIVE_DIRECTORY_URI } from '../fakes/fake-disk';
import { twoStandingScene } from '../fakes/scenes';
import { launchRecorder } from '../support/workflows/launch-recorder';

/** `npm run generate:app-data-fixture` adds the directory of the current version. */
const FIXTURES_DIRECTORY = join(__dirname, '../fixtures/app-data');
const PROCESSING_TIME_MS = 10_000;

describe.each(readdirSync(FIXTURES_DIRECTORY))('with the data of version %s', (version) => {
  const expectedTables = JSON.parse(
    readFileSync(join(FIXTURES_DIRECTORY, version, 'expected-tables.json'), 'utf8'),
  ) as { preferences: object; library: { takes: object } };

  function loadServices() {
    const directory = join(FIXTURES_DIRECTORY, version, 'disk');
    const disk = createFakeDisk();
    for (const path of readdirSync(directory, { recursive: true, encoding: 'utf8' })) {
      if (statSync(join(directory, path)).isDirectory()) continue;
      const bytes = new Uint8Array(readFileSync(join(directory, path)));
      disk.writeFile(`file:///${path.replaceAll(sep, '/')}`, bytes);
    }
    return createFakeServices({ disk, scene: twoStandingScene });
  }

  it('reads every cell of both databases', async () => {
    const { preferences, library } = await openAppStore(loadServices(), console.error);
    await library.waitUntilLoaded();

    expect(preferences.tables.getTables()).toMatchObject(expectedTables.preferences);
    expect(library.tables.getTables()).toMatchObject(expectedTables.library);
  });

  it('reads every manifest', async () => {
    const services = loadServices();
    await services.files.deletePath('takes/library.db');

    const app = await launchRecorder({ services });

    expect(app.getTakeIds().sort()).toEqual(Object.keys(expectedTables.library.takes).sort());
  });

  it('finishes the interrupted recording and the work that waits for the drive', async () => {
    const app = await launchRecorder({ services: loadServices() });

    app.services.storage.connectDrive();
    await jest.advanceTimersByTimeAsync(PROCESSING_TIME_MS);

    expect(listViolations(app, [], [])).toEqual([]);
    expect(app.getTakeIds()).toHaveLength(Object.keys(expectedTables.library.takes).length);
    expect(app.services.disk.listUris(DRIVE_DIRECTORY_URI)).toHaveLength(1);
  });

  it('reads the stored crop path, which ends on the selected person', async () => {
    const app = await launchRecorder({ services: loadServices() });
    const { id } = listTakes(app).find((take) => take.followCounted)!;

    expect((await app.processing.loadCropPath(id))!.at(-1)!.centerX).toBeCloseTo(0.75, 1);
  });

  it('renders again from the stored detections and selection', async () => {
    const app = await launchRecorder({ services: loadServices() });
    const { id } = listTakes(app).find((take) => take.followCounted)!;
    await app.services.files.deletePath(`takes/${id}/crop-path.jsonl`);

    await app.processing.requestVertical(id);
    await jest.advanceTimersByTimeAsync(PROCESSING_TIME_MS);

    expect((await app.processing.loadCropPath(id))!.at(-1)!.centerX).toBeCloseTo(0.75, 1);
  });
});
