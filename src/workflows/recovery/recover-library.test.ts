import {
  finishProcessing,
  launchRecorder,
  relaunchRecorder,
} from '../../../test/support/workflows/launch-recorder';
import { killProcess } from '../../../test/support/workflows/launch-workflows';
import { readVideo } from '../../../test/support/workflows/read-media';

describe('after a kill while recording', () => {
  async function killWhileRecording(durationMs: number, sourceContents?: string) {
    const firstApp = await launchRecorder();
    const takeId = await firstApp.startRecording(durationMs);
    if (sourceContents !== undefined) {
      await firstApp.services.files.writeFile(`takes/${takeId}/source.mov`, sourceContents);
    }
    const app = await relaunchRecorder(firstApp);
    await finishProcessing();
    return { app, takeId };
  }

  it('processes all complete fragments', async () => {
    const { app, takeId } = await killWhileRecording(13_000);

    expect(app.getTake(takeId)).toMatchObject({
      status: 'ready',
      verticalStatus: 'ready',
      capturedDurationMs: 12_000,
    });
  });

  it('saves a finalized file to the photo library', async () => {
    const { app } = await killWhileRecording(5000);

    const [asset] = app.services.photoLibrary.listAssets();
    expect(readVideo(app.services, asset!.uri).isFinalized).toBe(true);
  });

  it('marks the take as failed when its file is unreadable', async () => {
    const { app, takeId } = await killWhileRecording(5000, 'damaged');

    expect(app.getTake(takeId)?.status).toBe('failed');
  });

  it('keeps an unreadable file', async () => {
    const { app, takeId } = await killWhileRecording(5000, 'damaged');

    expect(await app.listTakeFiles(takeId)).toContain('source.mov');
  });

  it('removes a take with no media', async () => {
    const { app } = await killWhileRecording(100, '');

    expect(app.getTakeIds()).toEqual([]);
  });
});

describe('after kills while rendering', () => {
  async function killWhileRendering(killCount: number, isInForeground = true) {
    let app = await launchRecorder();
    const takeId = await app.recordUntilRendering(11_000);
    for (let index = 0; index < killCount; index++) {
      app.services.appState.setForeground(isInForeground);
      await jest.advanceTimersByTimeAsync(0);
      app = await relaunchRecorder(app);
    }
    await finishProcessing();
    return app.getTake(takeId);
  }

  it('resumes under the same charge after two', async () => {
    expect(await killWhileRendering(2)).toMatchObject({
      verticalStatus: 'ready',
      followCounted: true,
    });
  });

  it('fails and refunds the take after three', async () => {
    expect(await killWhileRendering(3)).toMatchObject({ status: 'failed', followCounted: false });
  });

  it('does not count kills in the background', async () => {
    expect(await killWhileRendering(3, false)).toMatchObject({ verticalStatus: 'ready' });
  });
});

describe('with a damaged library', () => {
  it('rebuilds a missing row from its manifest', async () => {
    const firstApp = await launchRecorder();
    const takeId = await firstApp.recordTake(3000);
    await firstApp.services.files.deletePath('takes/library.db');

    const app = await relaunchRecorder(firstApp);

    expect(app.getTake(takeId)).toEqual(firstApp.getTake(takeId));
  });

  it('keeps a take that is recorded while the database cannot be loaded', async () => {
    const services = killProcess((await launchRecorder()).services);
    services.database.setFailingStatements(/FROM "takes"/);
    const firstApp = await launchRecorder({ services });
    const takeId = await firstApp.recordTake(3000);

    const app = await relaunchRecorder(firstApp);

    expect(firstApp.store.library.state.getState().loadStatus).toBe('failed');
    expect(app.getTake(takeId)?.verticalStatus).toBe('ready');
  });

  it('never deletes media whose manifest is unreadable', async () => {
    const firstApp = await launchRecorder();
    await firstApp.services.files.writeFile('takes/unknown/manifest.json', '{"sche');
    await firstApp.services.files.writeFile('takes/unknown/source.mov', 'footage');

    const app = await relaunchRecorder(firstApp);

    expect(await app.listTakeFiles('unknown')).toContain('source.mov');
  });
});

it('completes a deletion that was interrupted', async () => {
  const firstApp = await launchRecorder();
  const takeId = await firstApp.recordTake(3000);
  firstApp.services.process.killAfterWrites(1);
  void firstApp.takeActions.deleteTakes([takeId]);
  await finishProcessing();

  const app = await relaunchRecorder(firstApp);

  expect(app.getTakeIds()).toEqual([]);
  expect(await app.listTakeFiles(takeId)).toEqual([]);
});

it('finishes the take after a kill at any write between stop and Ready', async () => {
  let wasKilled = true;
  for (let writeCount = 0; wasKilled; writeCount++) {
    const firstApp = await launchRecorder();
    const takeId = await firstApp.startRecording(10_500);
    firstApp.services.process.killAfterWrites(writeCount);
    await firstApp.stopRecording();
    await finishProcessing();
    wasKilled = !firstApp.services.process.isAlive();

    const app = await relaunchRecorder(firstApp);
    await finishProcessing();

    expect({ writeCount, ...app.getTake(takeId) }).toMatchObject({
      writeCount,
      status: 'ready',
      verticalStatus: 'ready',
      followCounted: true,
    });
    app.services.process.kill();
  }
});
