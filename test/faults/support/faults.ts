import type { FakeServices } from '../../fakes/create-fake-services';

/** Each function begins or ends a condition that stops any recording. */
export const FAULTS = {
  background: ({ appState }, isActive) => appState.setForeground(!isActive),
  call: ({ camera }, isActive) => camera.setCameraInterruption(isActive ? 'phone_call' : null),
  heat: ({ camera }, isActive) => camera.setThermalState(isActive ? 'critical' : 'nominal'),
  battery: ({ battery }, isActive) => battery.setStatus({ level: isActive ? 0.04 : 0.8 }),
  storage({ storage }, isActive) {
    storage.setFreeBytes(isActive ? 0 : 64e9, 'internal');
    storage.setFreeBytes(isActive ? 0 : 64e9, 'external');
  },
} satisfies Record<string, (services: FakeServices, isActive: boolean) => void>;

export type FaultName = keyof typeof FAULTS;
