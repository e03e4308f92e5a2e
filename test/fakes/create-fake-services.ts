import { createHeadlessServices, type FakeServicesOptions } from './create-headless-services';
import {
  FakeCameraPreview,
  FakeSafeAreaProvider,
  FakeStillImage,
  FakeVideoPlayer,
} from './fake-views';

export type { FakeServicesOptions };

/** `Services` in which each fake also has its test controls. */
export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(options: FakeServicesOptions = {}) {
  return {
    ...createHeadlessServices(options),
    CameraPreview: FakeCameraPreview,
    VideoPlayer: FakeVideoPlayer,
    StillImage: FakeStillImage,
    SafeAreaProvider: FakeSafeAreaProvider,
  };
}
