import { Accelerometer, DeviceMotion } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Gravity, Motion } from '@/services/system';
import type { Subscription } from '@capture-engine/contract';

const SAMPLE_INTERVAL_MS = 33;
/** In m/s². */
const STANDARD_GRAVITY = 9.80665;
/** The weight of each accelerometer sample; a time constant of about 150 ms. */
const LOW_PASS_WEIGHT = 0.2;

type GravityListener = (gravity: Gravity) => void;

/** Core Motion separates gravity from movement with the gyroscope. */
function addDeviceMotionListener(listener: GravityListener): Subscription {
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return DeviceMotion.addListener(({ acceleration, accelerationIncludingGravity }) => {
    const getComponent = (axis: keyof Gravity): number =>
      (accelerationIncludingGravity[axis] - (acceleration?.[axis] ?? 0)) / STANDARD_GRAVITY;
    listener({ x: getComponent('x'), y: getComponent('y'), z: getComponent('z') });
  });
}

/** Some Android phones have no gyroscope. Their accelerometer points away from gravity. */
function addAccelerometerListener(listener: GravityListener): Subscription {
  let gravity: Gravity | null = null;
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Accelerometer.addListener((sample) => {
    const getComponent = (axis: keyof Gravity): number =>
      gravity
        ? (1 - LOW_PASS_WEIGHT) * gravity[axis] - LOW_PASS_WEIGHT * sample[axis]
        : -sample[axis];
    gravity = { x: getComponent('x'), y: getComponent('y'), z: getComponent('z') };
    listener(gravity);
  });
}

/** Neither sensor needs a permission. */
export const motion: Motion = {
  addGravityListener: (listener) =>
    Platform.OS === 'ios' ? addDeviceMotionListener(listener) : addAccelerometerListener(listener),
};
