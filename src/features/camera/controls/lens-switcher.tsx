import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { resolveSwitchedFormat } from '@/domain/capture-format/resolve-switched-format';
import { Scrim } from '@/ui/scrim';
import { TOUCH_TARGET_SIZE } from '@/ui/theme';

import { LensButton } from './lens-button';
import { useModeLenses } from './use-mode-lenses';
import { CameraRegion } from '../layout/camera-region';
import { useCameraLayout } from '../layout/use-camera-layout';
import { useCameraState } from '../use-camera-state';
import { useRecorderPhase } from '../use-recorder-phase';

/** The lenses on the active side of the phone. During a take, only those on which it can continue. */
export function LensSwitcher(): ReactElement | null {
  const { isLandscape } = useCameraLayout();
  const phase = useRecorderPhase();
  const modeLenses = useModeLenses();
  const format = useCameraState((state) => state.format);
  if (!format || phase === 'countdown') return null;

  const lenses = modeLenses
    .filter(({ position }) => position === format.lens.position)
    .filter(
      (lens) =>
        phase === 'idle' || lens.id === format.lens.id || resolveSwitchedFormat(format, lens),
    )
    .sort((first, second) => first.magnification - second.magnification);

  return (
    <CameraRegion name="lensSwitcher">
      <Scrim style={[styles.switcher, !isLandscape && styles.row]}>
        {lenses.map((lens) => (
          <LensButton key={lens.id} lens={lens} isSelected={lens.id === format.lens.id} />
        ))}
      </Scrim>
    </CameraRegion>
  );
}

const styles = StyleSheet.create({
  switcher: { borderRadius: TOUCH_TARGET_SIZE / 2 },
  row: { flexDirection: 'row' },
});
