import type { CapturePermission } from '@capture-engine/contract';

import type { FakeDisk } from '../fake-disk';
import type { FakePermission } from '../fake-permission';
import type { FakeProcess } from '../fake-process';
import type { FakeStorage } from '../fake-storage';
import type { FakeAppState, FakeBattery } from '../fake-system';
import type { MediaBackend } from '../media/media-backend';
import type { FakePhone } from '../phones/fake-phone';

export interface CameraDependencies {
  process: FakeProcess;
  disk: FakeDisk;
  phone: FakePhone;
  media: MediaBackend;
  storage: FakeStorage;
  battery: FakeBattery;
  appState: FakeAppState;
  permissions: Record<CapturePermission, FakePermission>;
}
