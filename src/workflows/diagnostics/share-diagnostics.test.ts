import { addScript } from '../../../test/support/workflows/add-script';
import { launchRecorder, type RecorderApp } from '../../../test/support/workflows/launch-recorder';

async function readSharedReport({ shareDiagnostics, services }: RecorderApp): Promise<string> {
  await shareDiagnostics();
  return services.disk.readText(services.sharing.sharedUris[0]!)!;
}

it('describes the phone, its formats and the applied configuration', async () => {
  const app = await launchRecorder();

  expect(JSON.parse(await readSharedReport(app))).toMatchObject({
    deviceModel: 'Recent Pro iPhone',
    droppedFrameCount: 0,
    requestedConfiguration: { fps: 30, codec: 'hevc' },
    appliedConfiguration: { width: 3840, height: 2160, stabilization: 'standard' },
    capabilities: app.services.phone.capabilities,
  });
});

it('includes render times', async () => {
  const app = await launchRecorder();
  const takeId = await app.recordTake(3000);

  const report = JSON.parse(await readSharedReport(app)) as { stageTimings: unknown[] };

  expect(report.stageTimings).toContainEqual({ takeId, stage: 'render', durationMs: 1000 });
});

it('includes recent errors', async () => {
  const app = await launchRecorder();
  app.services.camera.failSession();

  expect(JSON.parse(await readSharedReport(app))).toMatchObject({
    errors: [{ code: 'ERR_CAPTURE_FAILED' }],
  });
});

it('contains no text of the user', async () => {
  const app = await launchRecorder({
    settings: {
      driveName: 'Wedding SSD',
      driveBookmark: 'tree/Wedding',
      audioInputId: 'wireless:Wedding mic',
    },
  });
  addScript(app.store, 'Wedding speech');
  app.diagnosticsLog.logError('startRecording', new Error('uri=file:///Wedding/a.mov is missing'));

  expect(await readSharedReport(app)).not.toContain('Wedding');
});

it('shows a notice when the file cannot be written', async () => {
  const app = await launchRecorder();
  jest.spyOn(app.services.files, 'writeFile').mockRejectedValue(new Error('disk full'));

  await app.shareDiagnostics();

  expect(app.getMessages()).toEqual(['Couldn’t share the diagnostics; try again']);
});
