import {
  finishProcessing,
  launchRecorder,
  relaunchRecorder,
} from '../../../test/support/workflows/launch-recorder';
import { readVideo } from '../../../test/support/workflows/read-media';

it('saves the horizontal, and not the vertical, to the photo library', async () => {
  const { services, recordTake } = await launchRecorder();

  await recordTake(3000);

  const widths = services.photoLibrary
    .listAssets()
    .map(({ uri }) => readVideo(services, uri).width);
  expect(widths).toEqual([3840]);
});

it('saves nothing when the setting is off', async () => {
  const app = await launchRecorder({ settings: { savesVideosToPhotoLibrary: false } });

  await app.recordTake(3000);

  expect(app.services.photoLibrary.listAssets()).toEqual([]);
});

it('saves earlier takes when access is granted late', async () => {
  const { services, recordTake } = await launchRecorder();
  async function changeAccessInSettings(status: 'granted' | 'denied') {
    services.appState.setForeground(false);
    services.photoLibrary.setPermission(status);
    services.appState.setForeground(true);
    await finishProcessing();
  }
  await changeAccessInSettings('denied');
  await recordTake(3000);
  await recordTake(3000);
  expect(services.photoLibrary.listAssets()).toHaveLength(0);

  await changeAccessInSettings('granted');

  expect(services.photoLibrary.listAssets()).toHaveLength(2);
});

it('does not save a take again after a relaunch', async () => {
  const firstApp = await launchRecorder();
  await firstApp.recordTake(3000);

  const app = await relaunchRecorder(firstApp);

  expect(app.services.photoLibrary.listAssets()).toHaveLength(1);
});

it('postpones a copy that would leave no space to record', async () => {
  const app = await launchRecorder();
  const takeId = await app.startRecording(3000);

  app.services.storage.setFreeBytes(190_000_000);
  await finishProcessing();

  expect(app.getTake(takeId)).toMatchObject({ status: 'ready', isAutoSavePending: true });
});

it('shows a notice when the photo library rejects the copy', async () => {
  const app = await launchRecorder();
  jest.spyOn(app.services.photoLibrary, 'saveAsset').mockRejectedValue(new Error('refused'));

  await app.recordTake(3000);

  expect(app.getMessages()).toEqual(['Couldn’t save to Photos. The take is safe in your Library.']);
});
