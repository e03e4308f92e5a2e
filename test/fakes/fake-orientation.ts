import type { Display, Gravity, Motion } from '@/services/system';
import type { Orientation, Subscription } from '@capture-engine/contract';

import { createEventEmitter } from './event-emitter';
import type { FakeProcess } from './fake-process';

const GRAVITY_INTERVAL_MS = 33;
const GRAVITY_BY_ORIENTATION: Record<Orientation, Gravity> = {
  portrait: { x: 0, y: -1, z: 0 },
  landscape_left: { x: -1, y: 0, z: 0 },
  landscape_right: { x: 1, y: 0, z: 0 },
};

export interface FakeMotion extends Motion {
  /** Holds the phone level in `orientation`. Listeners learn of it with the next sample. */
  setOrientation(orientation: Orientation): void;
  setGravity(gravity: Gravity): void;
}

export interface FakeDisplay extends Display {
  /** The orientation of the interface: the locked one, or else the one the phone is held in. */
  getOrientation(): Orientation;
  addOrientationListener(listener: (orientation: Orientation) => void): Subscription;
  isKeptAwake(): boolean;
}

export function createFakeOrientation(
  process: FakeProcess,
  initialOrientation: Orientation,
): { motion: FakeMotion; display: FakeDisplay } {
  const events = createEventEmitter<{ change(orientation: Orientation): void }>(process);
  const wakeLocks = new Set<symbol>();
  let heldOrientation = initialOrientation;
  let lockedOrientation: Orientation | null = null;
  let interfaceOrientation = initialOrientation;
  let gravity = GRAVITY_BY_ORIENTATION[initialOrientation];

  function rotateInterface(): void {
    const orientation = lockedOrientation ?? heldOrientation;
    if (orientation === interfaceOrientation) return;
    interfaceOrientation = orientation;
    events.emit('change', orientation);
  }

  return {
    motion: {
      addGravityListener: (listener) =>
        process.startInterval(() => listener(gravity), GRAVITY_INTERVAL_MS),
      setOrientation(orientation) {
        heldOrientation = orientation;
        gravity = GRAVITY_BY_ORIENTATION[orientation];
        rotateInterface();
      },
      setGravity(newGravity) {
        gravity = newGravity;
      },
    },
    display: {
      lockOrientation(orientation) {
        lockedOrientation = orientation;
        rotateInterface();
        return Promise.resolve();
      },
      keepAwake() {
        const wakeLock = Symbol();
        wakeLocks.add(wakeLock);
        return { remove: () => wakeLocks.delete(wakeLock) };
      },
      getOrientation: () => interfaceOrientation,
      addOrientationListener: (listener) => events.addListener('change', listener),
      isKeptAwake: () => wakeLocks.size > 0,
    },
  };
}
