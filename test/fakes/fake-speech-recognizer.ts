import type {
  RecognitionOptions,
  SpeechRecognizerEvents,
  SpeechRecognizerModule,
} from '@capture-engine/contract';

import { createEngineError } from './engine-error';
import { createEventEmitter } from './event-emitter';
import type { FakePermission } from './fake-permission';
import type { FakeProcess } from './fake-process';
import { runAsync } from './run-async';

export interface FakeSpeechRecognizer
  extends SpeechRecognizerModule, Omit<FakePermission, 'requestPermission'> {
  setOnDeviceAvailable(isAvailable: boolean): void;
  /** Null while recognition is stopped. */
  getRecognitionOptions(): RecognitionOptions | null;
  /** Reports the whole utterance so far. Speech is ignored while recognition is stopped. */
  emitTranscript(transcript: string, isFinal?: boolean): void;
  failRecognition(): void;
}

export function createFakeSpeechRecognizer(
  process: FakeProcess,
  permission: FakePermission,
): FakeSpeechRecognizer {
  const { addListener, emit } = createEventEmitter<SpeechRecognizerEvents>(process);
  let isOnDeviceAvailable = true;
  let activeOptions: RecognitionOptions | null = null;
  let utteranceId = 0;

  return {
    ...permission,
    addListener,
    getAvailability: async () => ({
      isOnDeviceAvailable,
      permission: await permission.getPermission(),
    }),
    startRecognition: (options) =>
      runAsync(() => {
        if (!permission.isGranted()) {
          throw createEngineError('ERR_PERMISSION_DENIED', 'permission=speech is not granted');
        }
        if (!isOnDeviceAvailable) {
          throw createEngineError(
            'ERR_SPEECH_UNAVAILABLE',
            `locale=${options.locale} has no model`,
          );
        }
        activeOptions = options;
        utteranceId += 1;
      }),
    stopRecognition() {
      activeOptions = null;
      return Promise.resolve();
    },

    setOnDeviceAvailable(isAvailable) {
      isOnDeviceAvailable = isAvailable;
    },
    getRecognitionOptions: () => activeOptions,
    emitTranscript(transcript, isFinal = false) {
      if (!activeOptions) return;
      emit('onTranscript', { utteranceId, transcript, isFinal });
      if (isFinal) utteranceId += 1;
    },
    failRecognition() {
      activeOptions = null;
      emit('onError', { code: 'ERR_SPEECH_UNAVAILABLE', message: 'Simulated recognizer failure' });
    },
  };
}
