import { getSettings } from '@/store/settings';

import { DRIVE_DIRECTORY_URI } from '../../../test/fakes/fake-disk';
import { DRIVE_SETTINGS } from '../../../test/fakes/fake-storage';
import { finishProcessing, launchRecorder } from '../../../test/support/workflows/launch-recorder';

it('refuses to record below 200 MB', async () => {
  const app = await launchRecorder();
  app.services.storage.setFreeBytes(199_999_999);
  await jest.advanceTimersByTimeAsync(5000);

  app.recorder.pressShutter();

  expect(app.recorder.state.getState().phase).toBe('idle');
  expect(app.getMessages()).toEqual(['Storage nearly full']);
});

it('warns once when a minute of storage is left', async () => {
  const app = await launchRecorder();
  const showNotice = jest.spyOn(app.notices, 'showNotice');
  app.services.storage.setFreeBytes(300_000_000);

  await app.startRecording(15_000);

  expect(showNotice.mock.calls).toEqual([
    [{ tone: 'warning', message: 'Less than a minute of storage left' }],
  ]);
});

it('does not warn in a timelapse, for which the same space lasts much longer', async () => {
  const app = await launchRecorder({ settings: { mode: 'timelapse' } });
  app.services.storage.setFreeBytes(300_000_000);

  await app.startRecording(15_000);

  expect(app.getMessages()).toEqual([]);
});

describe('with a drive as the destination', () => {
  const settings = DRIVE_SETTINGS;

  async function removeDriveWhileRecording() {
    const app = await launchRecorder({ settings });
    app.services.storage.connectDrive();
    await jest.advanceTimersByTimeAsync(0);
    const takeId = await app.startRecording(20_500);
    app.services.storage.disconnectDrive();
    await finishProcessing();
    return { app, takeId };
  }

  it('switches from a missing drive to the phone only when the user accepts', async () => {
    const { recorder, notices, store } = await launchRecorder({ settings });

    recorder.pressShutter();
    expect(getSettings(store).destination).toBe('external');
    notices.state.getState().queue[0]!.action!.onPress();
    expect(getSettings(store).destination).toBe('internal');
  });

  it('withdraws "Not recording" when a take starts after the drive is connected', async () => {
    const app = await launchRecorder({ settings });
    app.recorder.pressShutter();

    app.services.storage.connectDrive();
    await jest.advanceTimersByTimeAsync(0);
    await app.startRecording(1000);

    expect(app.getMessages()).toEqual([]);
  });

  it('reports the last flushed time when the drive is removed', async () => {
    const { app } = await removeDriveWhileRecording();

    expect(app.getMessages()).toEqual(['Drive disconnected; take saved up to 00:20']);
  });

  it('waits for a removed drive instead of failing the take', async () => {
    const { app, takeId } = await removeDriveWhileRecording();

    expect(app.getTake(takeId)).toMatchObject({ status: 'ready', isWaitingForDrive: true });
  });

  it('finishes the take when the drive returns', async () => {
    const { app, takeId } = await removeDriveWhileRecording();

    app.services.storage.connectDrive();
    await finishProcessing();

    expect(app.getTake(takeId)).toMatchObject({
      verticalStatus: 'ready',
      isWaitingForDrive: false,
    });
  });

  it('deletes the file of a deleted take when the drive returns', async () => {
    const { app, takeId } = await removeDriveWhileRecording();
    await app.takeActions.deleteTakes([takeId]);

    app.services.storage.connectDrive();
    await finishProcessing();

    expect(app.services.disk.listUris(DRIVE_DIRECTORY_URI)).toEqual([]);
  });
});
