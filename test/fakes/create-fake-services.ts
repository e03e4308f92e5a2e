import type { Services } from '@/services/services';
import type { Orientation, PermissionStatus } from '@capture-engine/contract';

import { createFakeCamera } from './camera/fake-camera';
import { createFakeDatabase } from './fake-database';
import { createFakeDisk, type FakeDisk } from './fake-disk';
import { createFakeFiles } from './fake-files';
import {
  createFakePhotoLibrary,
  createFakeSharing,
  createFakeVideoPicker,
} from './fake-media-exchange';
import { createFakeOrientation } from './fake-orientation';
import { createFakePermission } from './fake-permission';
import { createFakeProcess } from './fake-process';
import { createFakePurchases } from './fake-purchases';
import { createFakeSpeechRecognizer } from './fake-speech-recognizer';
import { createFakeStorage } from './fake-storage';
import {
  createFakeAppState,
  createFakeBattery,
  createFakeClock,
  createFakeHaptics,
  createFakeSystem,
} from './fake-system';
import { createDescriptorBackend } from './media/descriptor-backend';
import { createFakeMediaProcessor } from './media/fake-media-processor';
import type { MediaBackend } from './media/media-backend';
import type { FakePhone } from './phones/fake-phone';
import { PHONES } from './phones/phones';
import { oneWalkerScene, type Scene } from './scenes';

export interface FakeServicesOptions {
  phone?: FakePhone;
  /** The disk of earlier services, to simulate a relaunch on the same phone. */
  disk?: FakeDisk;
  /** The status of every permission that the disk has no record of. */
  permission?: PermissionStatus;
  /** How the phone is held. */
  orientation?: Orientation;
  /** What the default media backend films. */
  scene?: Scene;
  media?: MediaBackend;
  /** The initial time of the wall clock. */
  timeMs?: number;
}

/** `Services` in which each fake also has its test controls. */
export type FakeServices = ReturnType<typeof createFakeServices>;

/** Local noon, so that no test crosses midnight by accident in any time zone. */
export const DEFAULT_TIME_MS = new Date(2027, 0, 15, 12).getTime();

/** The views render nothing, so that this loads without React Native. Screens add `FAKE_VIEWS`. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const {
    phone = PHONES.pro,
    disk = createFakeDisk(),
    permission = 'granted',
    orientation = 'landscape_left',
    scene = oneWalkerScene,
    timeMs = DEFAULT_TIME_MS,
  } = options;
  const process = createFakeProcess();
  const descriptorBackend = createDescriptorBackend(process, scene);
  const media = options.media ?? descriptorBackend;
  const appState = createFakeAppState(process);
  const battery = createFakeBattery(process);
  const storage = createFakeStorage(process, disk);
  const createPermission = (name: string) => createFakePermission(disk, name, permission);
  const permissions = {
    camera: createPermission('camera'),
    microphone: createPermission('microphone'),
  };
  const dependencies = { process, disk, phone, media, storage, battery, appState, permissions };

  const services = {
    camera: createFakeCamera(dependencies),
    mediaProcessor: createFakeMediaProcessor(dependencies),
    speechRecognizer: createFakeSpeechRecognizer(process, createPermission('speech')),
    storage,
    CameraPreview: () => null,
    VideoPlayer: () => null,
    StillImage: () => null,
    SafeAreaProvider: () => null,
    database: createFakeDatabase(process, disk),
    files: createFakeFiles(process, disk, phone.platform === 'ios' ? 'mov' : 'mp4'),
    purchases: createFakePurchases(process, disk, phone),
    photoLibrary: createFakePhotoLibrary(process, disk, createPermission('photo-library')),
    videoPicker: createFakeVideoPicker(disk),
    sharing: createFakeSharing(disk),
    haptics: createFakeHaptics(),
    ...createFakeOrientation(process, orientation),
    battery,
    appState,
    clock: createFakeClock(timeMs),
    system: createFakeSystem(disk),
  } satisfies Services;

  return { ...services, phone, disk, process, setScene: descriptorBackend.setScene };
}
