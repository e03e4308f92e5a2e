import { finishProcessing, launchRecorder } from '../../../test/support/workflows/launch-recorder';

async function launchWithTake() {
  const app = await launchRecorder();
  return { app, takeId: await app.recordTake(11_000) };
}

describe('saveToPhotoLibrary', () => {
  it('marks the vertical as saved', async () => {
    const { app, takeId } = await launchWithTake();

    await app.takeActions.saveToPhotoLibrary(takeId, 'vertical');

    const [, verticalAsset] = app.services.photoLibrary.listAssets();
    expect(app.getTake(takeId)?.verticalPhotoLibraryId).toBe(verticalAsset!.id);
  });

  it('makes one copy for two quick presses', async () => {
    const { app, takeId } = await launchWithTake();
    const saveAsset = jest.spyOn(app.services.photoLibrary, 'saveAsset');

    await Promise.all([1, 2].map(() => app.takeActions.saveToPhotoLibrary(takeId, 'vertical')));

    expect(saveAsset).toHaveBeenCalledTimes(1);
  });

  it('shows a notice when the copy fails', async () => {
    const { app, takeId } = await launchWithTake();
    jest.spyOn(app.services.photoLibrary, 'saveAsset').mockRejectedValue(new Error('refused'));

    await app.takeActions.saveToPhotoLibrary(takeId, 'vertical');

    expect(app.getMessages()).toEqual([
      'Couldn’t save to Photos. Check your storage and try again.',
    ]);
  });

  it('does not mark the vertical as saved when the copy fails', async () => {
    const { app, takeId } = await launchWithTake();
    jest.spyOn(app.services.photoLibrary, 'saveAsset').mockRejectedValue(new Error('refused'));

    await app.takeActions.saveToPhotoLibrary(takeId, 'vertical');

    expect(app.getTake(takeId)?.verticalPhotoLibraryId).toBeNull();
  });
});

it.each([
  ['original', 'source.mov'],
  ['vertical', 'vertical.mov'],
] as const)('shares the %s as %s', async (version, fileName) => {
  const { app, takeId } = await launchWithTake();

  await app.takeActions.shareTake(takeId, version);

  expect(app.services.sharing.sharedUris).toEqual([`file:///app/takes/${takeId}/${fileName}`]);
});

describe('deleteTakes', () => {
  it('removes the rows and files of all the takes', async () => {
    const { app, takeId } = await launchWithTake();
    const secondTakeId = await app.recordTake(2000);

    await app.takeActions.deleteTakes([takeId, secondTakeId]);

    expect(app.getTakeIds()).toEqual([]);
    expect(await app.services.files.listDirectory('takes')).toEqual(['library.db']);
  });

  it('keeps the copy in the photo library', async () => {
    const { app, takeId } = await launchWithTake();

    await app.takeActions.deleteTakes([takeId]);

    expect(app.services.photoLibrary.listAssets()).toHaveLength(1);
  });

  it('refunds nothing', async () => {
    const { app, takeId } = await launchWithTake();

    await app.takeActions.deleteTakes([takeId]);

    expect(app.isQuotaUsed()).toBe(true);
  });

  it('frees the space when the database cannot be written', async () => {
    const { app, takeId } = await launchWithTake();
    app.services.database.setFailingStatements(/INSERT|DELETE/);

    await app.takeActions.deleteTakes([takeId]);

    expect(await app.listTakeFiles(takeId)).toEqual([]);
  });

  it('removes the row, files and job of a take that is being rendered', async () => {
    const app = await launchRecorder();
    const takeId = await app.recordUntilRendering(3000);

    void app.takeActions.deleteTakes([takeId]);
    await finishProcessing();

    expect(app.getTakeIds()).toEqual([]);
    expect(await app.listTakeFiles(takeId)).toEqual([]);
    expect(app.processing.state.getState().progressByTakeId).toEqual({});
  });

  it('reports no failure for the render that it aborts', async () => {
    const app = await launchRecorder();
    const takeId = await app.recordUntilRendering(3000);

    void app.takeActions.deleteTakes([takeId]);
    await finishProcessing();

    expect(app.getMessages()).toEqual([]);
  });

  it('skips the take that is being recorded', async () => {
    const app = await launchRecorder();
    const takeId = await app.startRecording(3000);

    await app.takeActions.deleteTakes([takeId]);

    expect(app.getTakeIds()).toEqual([takeId]);
  });
});
