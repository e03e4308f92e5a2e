import type { ShutterNotation } from '@/domain/exposure/format-dial-value';
import { resolveShutterUnit } from '@/domain/exposure/shutter-angle';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useSetting } from '@/store/settings';

export function useShutterNotation(): ShutterNotation {
  const chosenUnit = useSetting('shutterUnit');
  const format = useCameraState((state) => state.format);
  if (!format) return { unit: chosenUnit, fps: DEFAULT_SETTINGS.fps };
  return { unit: resolveShutterUnit(chosenUnit, format), fps: format.configuration.fps };
}
