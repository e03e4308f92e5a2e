// Uses the app on the fake phone, in real time, and writes everything that it stored to
// test/fixtures/app-data/<version>. Every later version must open each of those directories.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { MODES } from '@/domain/modes/modes';
import type { Settings } from '@/domain/settings/settings';
import type { CaptureMode } from '@/domain/take/take';
import { updateSettings } from '@/store/settings';
import { findTakeIds, getTake } from '@/store/takes';
import { createWorkflows, type Workflows } from '@/workflows/create-workflows';
import { createRetargetSession } from '@/workflows/retarget/retarget-session';

import { version } from '../package.json';
import { createFakeServices } from '../test/fakes/create-fake-services';
import { FAKE_DRIVE } from '../test/fakes/fake-storage';
import { createVideoFile } from '../test/fakes/media/media-descriptor';
import { twoStandingScene } from '../test/fakes/scenes';

const OUTPUT_DIRECTORY = join('test/fixtures/app-data', version);
const SETTLING_TIME_MS = 500;
const ONE_FRAGMENT_MS = 3000;

const services = createFakeServices({ scene: twoStandingScene });

async function startTake(
  app: Workflows,
  settings: Partial<Settings>,
  durationMs: number,
): Promise<string> {
  updateSettings(app.store, settings);
  await setTimeout(SETTLING_TIME_MS);
  app.recorder.pressShutter();
  await setTimeout(durationMs);
  return app.recorder.state.getState().takeId ?? '';
}

async function finishTake({ recorder, store }: Workflows): Promise<void> {
  if (recorder.state.getState().phase === 'recording') recorder.pressShutter();
  do await setTimeout(SETTLING_TIME_MS);
  while (findTakeIds(store, 'status', 'processing').length > 0);
}

async function addChargedTake(app: Workflows): Promise<void> {
  const takeId = await startTake(app, { mode: 'follow' }, 10_500);
  await finishTake(app);
  const take = getTake(app.store, takeId);
  const [person] = twoStandingScene(0);
  if (!take || !person) throw new Error(`takeId=${takeId} cannot be retargeted`);
  const session = createRetargetSession({ ...app, services }, take);
  await session.previewSelections([
    { kind: 'person', tMs: 5000, startMs: 5000, box: person.box, appearance: null, point: null },
  ]);
  await session.saveSelections();
  await finishTake(app);
  await app.takeActions.saveToPhotoLibrary(takeId, 'vertical');
}

async function addTakeOfEachMode(app: Workflows): Promise<void> {
  services.videoPicker.setNextVideo(createVideoFile());
  await app.reactionClips.chooseClip();
  for (const mode of Object.keys(MODES) as CaptureMode[]) {
    await startTake(app, { mode, isRawPhoto: true }, 600);
    if (mode === 'vlog') app.cameraSession.flipCamera();
    await setTimeout(SETTLING_TIME_MS);
    await finishTake(app);
    // Returns to the back camera, which the remaining modes need.
    if (mode === 'vlog') app.cameraSession.flipCamera();
  }
  services.videoPicker.setNextVideo(createVideoFile());
  await app.importVideo();
  await finishTake(app);
}

/** Leaves a take and a deletion that wait for the drive, and a recording that is still running. */
async function addUnfinishedWork(app: Workflows): Promise<void> {
  const { bookmark: driveBookmark, name: driveName } = FAKE_DRIVE;
  services.storage.connectDrive();
  const deletedTakeId = await startTake(
    app,
    { mode: 'follow', destination: 'external', driveBookmark, driveName },
    600,
  );
  await finishTake(app);
  await startTake(app, {}, ONE_FRAGMENT_MS);
  services.storage.disconnectDrive();
  await finishTake(app);
  await app.takeActions.deleteTakes([deletedTakeId]);
  await startTake(app, { destination: 'internal' }, ONE_FRAGMENT_MS);
}

function writeOutputFile(relativePath: string, contents: string | Uint8Array): void {
  const path = join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, contents);
}

async function generateFixture(): Promise<void> {
  if (existsSync(OUTPUT_DIRECTORY)) {
    throw new Error(`${OUTPUT_DIRECTORY} exists, and the fixture of a version never changes`);
  }
  const app = await createWorkflows(services);
  const { preferences, library } = app.store;
  app.cameraSession.setVisible(true);
  updateSettings(app.store, { hasCompletedOnboarding: true, fps: 25, volumeAction: 'zoom' });
  preferences.tables.setRow('scripts', 'welcome', {
    title: 'Welcome',
    body: 'Hello.\n[smile]\n你好 👋',
    lastSpeedWpm: 140,
  });
  await addChargedTake(app);
  services.purchases.setOwnership('purchase');
  await addTakeOfEachMode(app);
  await addUnfinishedWork(app);
  services.process.kill();

  for (const uri of services.disk.listUris('file:///')) {
    const bytes = services.disk.readFile(uri);
    if (bytes && !uri.endsWith('/')) writeOutputFile(uri.replace('file://', 'disk'), bytes);
  }
  const tables = {
    preferences: preferences.tables.getTables(),
    library: library.tables.getTables(),
  };
  writeOutputFile('expected-tables.json', `${JSON.stringify(tables, null, 2)}\n`);
  // The workflows' timers run for as long as the process does.
  process.exit();
}

void generateFixture();
