import { Accelerometer, DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Platform } from 'react-native';

import type { Gravity } from '@/services/system';

import { motion } from './motion';

function collectGravity(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const addMotionListener = jest.spyOn(DeviceMotion, 'addListener');
  const addAccelerometerListener = jest.spyOn(Accelerometer, 'addListener');
  const samples: Gravity[] = [];
  motion.addGravityListener((gravity) => samples.push(gravity));
  return {
    samples,
    emitMotion: (values: object) =>
      addMotionListener.mock.lastCall![0](values as DeviceMotionMeasurement),
    emitAcceleration: (values: Gravity) =>
      addAccelerometerListener.mock.lastCall![0]({ ...values, timestamp: 0 }),
  };
}

it('removes the movement of an upright iPhone', () => {
  const { samples, emitMotion } = collectGravity('ios');

  emitMotion({
    acceleration: { x: 3, y: 0, z: 0 },
    accelerationIncludingGravity: { x: 3, y: -9.80665, z: 0 },
  });

  expect(samples).toEqual([{ x: 0, y: -1, z: 0 }]);
});

it('reverses the Android accelerometer', () => {
  const { samples, emitAcceleration } = collectGravity('android');

  emitAcceleration({ x: 0.1, y: 0.9, z: 0.4 });

  expect(samples).toEqual([{ x: -0.1, y: -0.9, z: -0.4 }]);
});

it('attenuates a single Android sample', () => {
  const { samples, emitAcceleration } = collectGravity('android');

  emitAcceleration({ x: 0, y: 1, z: 0 });
  emitAcceleration({ x: 1, y: 1, z: 0 });

  expect(samples[1]!.x).toBeCloseTo(-0.2);
});
