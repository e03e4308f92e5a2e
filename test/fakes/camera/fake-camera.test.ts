import type {
  CameraConfiguration,
  RecordingOptions,
  RecordingResult,
  StopReason,
} from '@capture-engine/contract';

import { createFakeServices, type FakeServices } from '../create-fake-services';
import { PHONES } from '../phones/phones';

const CONFIGURATION: CameraConfiguration = {
  pipeline: 'video',
  primarySource: { lensId: 'back-main', formatId: '4k-30-sdr' },
  secondarySource: null,
  isMultiCamera: false,
  fps: 30,
  codec: 'hevc',
  colorProfile: 'sdr',
  stabilization: 'standard',
  isAudioEnabled: true,
  audioInputId: null,
  isDetectionEnabled: true,
  photo: null,
  reactionClipUri: null,
  previewColorTableUri: null,
};
const OPTIONS: RecordingOptions = {
  takeId: 'take',
  outputUri: 'file:///app/source.mov',
  secondaryOutputUri: null,
  detectionsUri: 'file:///app/detections.jsonl',
  fragmentIntervalSec: 1,
  minFreeBytes: 200e6,
  minBatteryLevel: 0.05,
  timelapse: null,
};

async function recordVideo(
  durationMs: number,
  { outputUri = OPTIONS.outputUri, phone = PHONES.midRange } = {},
) {
  jest.useFakeTimers();
  const services = createFakeServices({ phone });
  const results: RecordingResult[] = [];
  services.camera.addListener('onRecordingFinished', (result) => results.push(result));
  services.storage.connectDrive();
  await services.camera.applyConfiguration(CONFIGURATION);
  await services.camera.startRecording({ ...OPTIONS, outputUri });
  await jest.advanceTimersByTimeAsync(durationMs);
  return { services, results };
}

it('rejects a frame rate that the format does not list', async () => {
  const { camera } = createFakeServices({ phone: PHONES.old });

  await expect(camera.applyConfiguration({ ...CONFIGURATION, fps: 60 })).rejects.toMatchObject({
    code: 'ERR_UNSUPPORTED_CONFIGURATION',
  });
});

it('rejects a configuration change while recording', async () => {
  const { services } = await recordVideo(500);

  await expect(services.camera.applyConfiguration(CONFIGURATION)).rejects.toMatchObject({
    code: 'ERR_INVALID_STATE',
  });
});

it('writes a file as long as the recording', async () => {
  const { services } = await recordVideo(2500);

  await services.camera.stopRecording();
  await jest.advanceTimersByTimeAsync(0);

  expect((await services.mediaProcessor.inspectMedia(OPTIONS.outputUri)).durationMs).toBe(2500);
});

it.each<[StopReason, (services: FakeServices) => void]>([
  ['backgrounded', ({ appState }) => appState.setForeground(false)],
  ['phone_call', ({ camera }) => camera.setCameraInterruption('phone_call')],
  ['camera_interrupted', ({ camera }) => camera.setCameraInterruption('in_use_by_other_app')],
  ['writer_failed', ({ camera }) => camera.failWriter()],
  ['storage_full', ({ storage }) => storage.setFreeBytes(100e6)],
  ['low_battery', ({ battery }) => battery.setStatus({ level: 0.05 })],
  ['critical_heat', ({ camera }) => camera.setThermalState('critical')],
])('ends the recording once with stopReason=%s', async (stopReason, causeStop) => {
  const { services, results } = await recordVideo(2500);

  causeStop(services);
  await jest.advanceTimersByTimeAsync(1000);

  expect(results).toMatchObject([{ stopReason }]);
});

it('reports the last flushed fragment when the drive is removed', async () => {
  const { services, results } = await recordVideo(2500, { outputUri: 'file:///drive/source.mov' });

  services.storage.disconnectDrive();
  await jest.advanceTimersByTimeAsync(0);

  expect(results).toMatchObject([{ stopReason: 'drive_removed', capturedDurationMs: 2000 }]);
});

it('leaves the complete fragments when the process is killed', async () => {
  const { services } = await recordVideo(2500);

  services.process.kill();
  await jest.advanceTimersByTimeAsync(5000);

  const { mediaProcessor } = createFakeServices({ disk: services.disk });
  expect((await mediaProcessor.inspectMedia(OPTIONS.outputUri)).durationMs).toBe(2000);
});

it.each([
  { phone: PHONES.midRange, areDetectionsComplete: true },
  { phone: PHONES.android, areDetectionsComplete: false },
])(
  'reports areDetectionsComplete=$areDetectionsComplete on $phone.platform',
  async ({ phone, areDetectionsComplete }) => {
    const { services, results } = await recordVideo(2500, { phone });

    await services.camera.stopRecording();
    await jest.advanceTimersByTimeAsync(0);

    expect(results).toMatchObject([{ areDetectionsComplete }]);
  },
);

it.each([
  { connectedKinds: ['usb'], expectedKinds: ['built_in', 'usb'] },
  { connectedKinds: ['usb', 'wired'], expectedKinds: ['built_in', 'wired'] },
  { connectedKinds: ['wireless'], expectedKinds: ['built_in'] },
] as const)(
  'lists the microphones $expectedKinds on Android with $connectedKinds connected',
  async ({ connectedKinds, expectedKinds }) => {
    const { camera } = createFakeServices({ phone: PHONES.android });

    for (const kind of connectedKinds) camera.connectAudioInput({ id: kind, name: kind, kind });

    expect((await camera.listAudioInputs()).map(({ kind }) => kind)).toEqual(expectedKinds);
  },
);

it.each([
  { audioInputId: null, expectedInputId: 'built-in' },
  { audioInputId: 'usb', expectedInputId: 'usb' },
  { audioInputId: 'disconnected-usb', expectedInputId: 'usb' },
])(
  'records from $expectedInputId on Android with audioInputId=$audioInputId',
  async ({ audioInputId, expectedInputId }) => {
    jest.useFakeTimers();
    const { camera } = createFakeServices({ phone: PHONES.android });
    const activeInputIds: (string | null)[] = [];
    camera.connectAudioInput({ id: 'usb', name: 'USB microphone', kind: 'usb' });
    camera.addListener('onAudioRouteChange', (route) => activeInputIds.push(route.activeInputId));

    await camera.applyConfiguration({ ...CONFIGURATION, audioInputId });

    expect(activeInputIds).toEqual([expectedInputId]);
  },
);
