import type {
  AppState,
  Battery,
  BatteryStatus,
  Clock,
  HapticKind,
  Haptics,
  System,
} from '@/services/system';

import { createEventEmitter } from './event-emitter';
import type { FakeDisk } from './fake-disk';
import type { FakeProcess } from './fake-process';

const UUID_COUNT_URI = 'file:///system/uuid-count';

export interface FakeHaptics extends Haptics {
  playedKinds: HapticKind[];
}

export interface FakeBattery extends Battery {
  status: Readonly<BatteryStatus>;
  setStatus(change: Partial<BatteryStatus>): void;
}

export interface FakeAppState extends AppState {
  setForeground(isInForeground: boolean): void;
}

export interface FakeClock extends Clock {
  /** Sets the wall clock, which keeps running. Timers and the capture clock are unaffected. */
  setTimeMs(timeMs: number): void;
}

export interface FakeSystem extends System {
  getSettingsOpenCount(): number;
}

export function createFakeHaptics(): FakeHaptics {
  const playedKinds: HapticKind[] = [];
  return { playedKinds, playHaptic: (kind) => playedKinds.push(kind) };
}

export function createFakeBattery(process: FakeProcess): FakeBattery {
  const events = createEventEmitter<{ change(status: BatteryStatus): void }>(process);
  const status: BatteryStatus = { level: 0.8, isCharging: false };

  return {
    status,
    getStatus: () => Promise.resolve({ ...status }),
    addStatusListener: (listener) => events.addListener('change', listener),
    setStatus(change) {
      Object.assign(status, change);
      events.emit('change', { ...status });
    },
  };
}

export function createFakeAppState(process: FakeProcess): FakeAppState {
  const events = createEventEmitter<{ change(isInForeground: boolean): void }>(process);
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    addForegroundListener: (listener) => events.addListener('change', listener),
    setForeground(isNowInForeground) {
      if (isNowInForeground === isInForeground) return;
      isInForeground = isNowInForeground;
      events.emit('change', isInForeground);
    },
  };
}

export function createFakeClock(initialTimeMs: number): FakeClock {
  let offsetMs = initialTimeMs - Date.now();

  return {
    getTimeMs: () => Date.now() + offsetMs,
    setTimeMs(timeMs) {
      offsetMs = timeMs - Date.now();
    },
  };
}

export function createFakeSystem(disk: FakeDisk): FakeSystem {
  let settingsOpenCount = 0;

  return {
    appVersion: '1.0.0',
    // The count is on the disk so that ids are repeatable in tests, yet unique across launches.
    createUuid() {
      const uuidCount = String(Number(disk.readText(UUID_COUNT_URI)) + 1);
      disk.writeFile(UUID_COUNT_URI, uuidCount);
      return `${uuidCount.padStart(8, '0')}-0000-4000-8000-000000000000`;
    },
    getLocales: () => ['en-US'],
    openAppSettings() {
      settingsOpenCount += 1;
      return Promise.resolve();
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
