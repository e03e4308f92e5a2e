import type { Orientation, Subscription } from '@capture-engine/contract';

export type HapticKind = 'tick' | 'impact' | 'success' | 'warning';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

/**
 * The direction of gravity in g, on the axes of the upright phone: x to the right, y to the top and
 * z out of the screen. An upright phone reads (0, -1, 0).
 */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

export interface Motion {
  /** Reports at about 30 Hz. */
  addGravityListener(listener: (gravity: Gravity) => void): Subscription;
}

export interface Display {
  /** Rotates the interface even under the system's rotation lock. Null follows the system again. */
  lockOrientation(orientation: Orientation | null): Promise<void>;
  /** Keeps the screen on until the subscription is removed. */
  keepAwake(): Subscription;
}

export interface BatteryStatus {
  /** 0 to 1, in steps of 0.01; null when the phone does not report it. */
  level: number | null;
  isCharging: boolean;
}

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
  addStatusListener(listener: (status: BatteryStatus) => void): Subscription;
}

export interface AppState {
  /** False only in the background; a system dialog over the app leaves it true. */
  isInForeground(): boolean;
  addForegroundListener(listener: (isInForeground: boolean) => void): Subscription;
}

export interface Clock {
  /** Wall-clock milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export interface System {
  appVersion: string;
  createUuid(): string;
  /** The user's languages as BCP 47 tags, most preferred first; never empty. */
  getLocales(): string[];
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
