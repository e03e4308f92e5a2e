import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Scrim } from '@/ui/scrim';
import { TOUCH_TARGET_SIZE } from '@/ui/theme';

import { LensButton } from './lens-button';
import { CameraRegion } from '../layout/camera-region';
import { useCameraLayout } from '../layout/use-camera-layout';
import { useCameraState } from '../use-camera-state';
import { useRecorderPhase } from '../use-recorder-phase';
import { useSelectableLenses } from '../use-selectable-lenses';

export function LensSwitcher(): ReactElement | null {
  const { isLandscape } = useCameraLayout();
  const phase = useRecorderPhase();
  const lenses = useSelectableLenses();
  const format = useCameraState((state) => state.format);
  if (!format || phase === 'countdown') return null;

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
