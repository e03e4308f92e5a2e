import { launchRecorder } from '../../../test/support/workflows/launch-recorder';

const USB_MICROPHONE = { id: 'usb', name: 'USB microphone', kind: 'usb' } as const;
const FALLBACK_MESSAGE = 'Mic disconnected; using the built-in one';

async function launchWithMicrophone(audioInputId: string | null = USB_MICROPHONE.id) {
  const app = await launchRecorder({ settings: { audioInputId } });
  app.services.camera.connectAudioInput(USB_MICROPHONE);
  return app;
}

it('confirms that the chosen microphone is in use once it is connected', async () => {
  const app = await launchWithMicrophone();

  expect(app.getMessages()).toEqual(['Using USB microphone']);
});

it('selects a new microphone through the action of its notice', async () => {
  const app = await launchWithMicrophone(null);

  app.notices.state.getState().queue[0]!.action!.onPress();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.camera.getConfiguration()?.audioInputId).toBe('usb');
});

it('warns when the microphone is removed during a take', async () => {
  const app = await launchWithMicrophone();
  await app.startRecording(1000);

  app.services.camera.disconnectAudioInput(USB_MICROPHONE.id);
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.getMessages()).toContain(FALLBACK_MESSAGE);
});

it('keeps recording when the microphone is removed during a take', async () => {
  const app = await launchWithMicrophone();
  await app.startRecording(1000);

  app.services.camera.disconnectAudioInput(USB_MICROPHONE.id);
  await jest.advanceTimersByTimeAsync(1000);

  expect(app.recorder.state.getState().phase).toBe('recording');
});

it('warns on the return to Camera of a removal on another screen', async () => {
  const app = await launchWithMicrophone();
  app.cameraSession.setVisible(false);
  await jest.advanceTimersByTimeAsync(0);
  app.services.camera.disconnectAudioInput(USB_MICROPHONE.id);
  expect(app.getMessages()).not.toContain(FALLBACK_MESSAGE);

  app.cameraSession.setVisible(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(app.getMessages()).toContain(FALLBACK_MESSAGE);
});

it('does not warn of the removal of an unused microphone', async () => {
  const app = await launchWithMicrophone(null);

  app.services.camera.disconnectAudioInput(USB_MICROPHONE.id);

  expect(app.getMessages()).not.toContain(FALLBACK_MESSAGE);
});
