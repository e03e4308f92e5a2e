import { getTake } from '@/store/takes';

import { FAULTS } from './support/faults';
import { listTakes } from './support/invariants';
import { createFakeServices } from '../fakes/create-fake-services';
import { launchCamera } from '../support/workflows/launch-camera';
import { finishProcessing, launchRecorder } from '../support/workflows/launch-recorder';

describe.each([
  ['battery', 'Battery is almost empty. Plug in to record.'],
  ['heat', 'The phone is too hot to record. Let it cool down.'],
] as const)('at the %s limit', (faultName, expectedMessage) => {
  it('refuses to record', async () => {
    const app = await launchRecorder();
    FAULTS[faultName](app.services, true);

    app.recorder.pressShutter();

    expect(app.recorder.state.getState().phase).toBe('idle');
    expect(app.getMessages()).toEqual([expectedMessage]);
  });

  it('pauses a running render', async () => {
    const app = await launchRecorder();
    const takeId = await app.recordUntilRendering(1000);

    FAULTS[faultName](app.services, true);
    await finishProcessing();

    expect(app.getTake(takeId)?.verticalStatus).toBe('processing');
  });
});

it('keeps the main recording of a Dual take whose inset is unreadable', async () => {
  const app = await launchRecorder({ isPro: true, settings: { mode: 'dual' } });
  const pause = app.processing.pauseProcessing();
  const takeId = await app.recordUntilRendering(3000);
  await app.services.files.writeFile(`takes/${takeId}/source-inset.mov`, 'unreadable');

  pause.remove();
  await finishProcessing();

  expect(app.getTake(takeId)).toMatchObject({ status: 'ready', durationSec: 3 });
});

it('keeps a photo whose RAW file cannot be written', async () => {
  const app = await launchRecorder({ isPro: true, settings: { mode: 'photo', isRawPhoto: true } });
  const capturePhoto = app.services.camera.capturePhoto.bind(app.services.camera);
  jest.spyOn(app.services.camera, 'capturePhoto').mockImplementation(async (options) => {
    await capturePhoto({ ...options, rawOutputUri: null });
    throw new Error(`No space is left for rawOutputUri=${options.rawOutputUri}`);
  });

  app.recorder.pressShutter();
  await finishProcessing();

  expect(listTakes(app)).toMatchObject([{ status: 'ready', rawPath: null }]);
});

describe('while the library is loading', () => {
  async function startRecordingDuringLoad() {
    const services = createFakeServices();
    jest
      .spyOn(services.storage, 'excludeFromBackup')
      .mockImplementation(() => services.process.wait(4000));
    const app = await launchCamera({ services });
    app.recorder.pressShutter();
    await jest.advanceTimersByTimeAsync(2000);
    return app;
  }

  it('starts a recording', async () => {
    const { store, recorder } = await startRecordingDuringLoad();

    expect(store.library.state.getState().loadStatus).toBe('loading');
    expect(recorder.state.getState().phase).toBe('recording');
  });

  it('finishes a stopped take once the library is loaded', async () => {
    const { store, recorder } = await startRecordingDuringLoad();
    const { takeId } = recorder.state.getState();

    recorder.pressShutter();
    await finishProcessing();

    expect(getTake(store, takeId!)).toMatchObject({ status: 'ready', capturedDurationMs: 2000 });
  });
});
