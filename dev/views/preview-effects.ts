import { clampNumber } from '@/domain/clamp-number';
import type { CameraControls } from '@capture-engine/contract';

import type { Context } from '../drawing/shapes';

const NEUTRAL_ISO_SECONDS = 200 / 60;
const NEUTRAL_KELVIN = 5200;
const SHARP_FOCUS_POSITION = 0.6;
const ZEBRA_MIN_GREEN = 195;
const PEAKING_MIN_GREEN_STEP = 36;

/** A CSS filter that suggests manual exposure and focus. It does not reach recorded files. */
export function createControlsFilter({ exposure, focusPosition }: CameraControls): string {
  const filters = [];
  if (exposure) {
    const gain = (exposure.iso * exposure.shutterSec) / NEUTRAL_ISO_SECONDS;
    filters.push(`brightness(${clampNumber(gain ** (1 / 2.2), 0.1, 4)})`);
  }
  if (focusPosition !== null)
    filters.push(`blur(${8 * Math.abs(focusPosition - SHARP_FOCUS_POSITION)}px)`);
  return filters.join(' ');
}

function drawWhiteBalance(context: Context, kelvin: number): void {
  const warmth = Math.log2(kelvin / NEUTRAL_KELVIN);
  context.fillStyle = `rgb(${warmth > 0 ? '255 150 30' : '30 110 255'} / ${0.25 * Math.abs(warmth)})`;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

/** The green channel stands in for luma. */
function drawScopes(context: Context, { isPeakingEnabled, isZebraEnabled }: CameraControls): void {
  const image = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  const { data, width, height } = image;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width - 2; x++) {
      const offset = 4 * (y * width + x);
      const green = data[offset + 1] ?? 0;
      const isEdge = Math.abs(green - (data[offset + 9] ?? 0)) >= PEAKING_MIN_GREEN_STEP;
      if (isPeakingEnabled && isEdge) data.set([212, 255, 79], offset);
      else if (isZebraEnabled && green >= ZEBRA_MIN_GREEN && (x + y) % 12 < 6)
        data.fill(0, offset, offset + 3);
    }
  }
  context.putImageData(image, 0, 0);
}

export function drawControlEffects(context: Context, controls: CameraControls): void {
  if (controls.whiteBalanceKelvin !== null) drawWhiteBalance(context, controls.whiteBalanceKelvin);
  if (controls.isPeakingEnabled || controls.isZebraEnabled) drawScopes(context, controls);
}
