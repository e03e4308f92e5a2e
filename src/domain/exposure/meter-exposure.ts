import type { MonitorValues } from '@capture-engine/contract';

/** The fraction of the error that one reading corrects. At 10 Hz, 90% takes 0.7 s. */
const LOOP_GAIN = 0.3;
/** Smaller errors are meter noise, and correcting them would flicker. */
const DEAD_BAND_EV = 0.1;

type MeterReading = Pick<MonitorValues, 'shutterSec' | 'iso' | 'exposureOffsetEv'>;

/**
 * Moves `isoSeconds`, the product of ISO and shutter time that exposes the scene correctly, towards
 * one reading. The target comes from the exposure in `reading`, so a command that is late or was
 * clamped causes no overshoot.
 */
export function meterExposure(isoSeconds: number, reading: MeterReading): number {
  const targetIsoSeconds = reading.shutterSec * reading.iso * 2 ** -reading.exposureOffsetEv;
  const errorEv = Math.log2(isoSeconds / targetIsoSeconds);
  return Math.abs(errorEv) < DEAD_BAND_EV ? isoSeconds : isoSeconds * 2 ** (-LOOP_GAIN * errorEv);
}
