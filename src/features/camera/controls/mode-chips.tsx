import { type ComponentRef, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { listModeLenses } from '@/domain/capture-format/format-groups';
import { CAPTURE_MODES } from '@/domain/modes/modes';
import type { CaptureMode } from '@/domain/take/take';
import { Scrim } from '@/ui/scrim';
import { TOUCH_TARGET_SIZE } from '@/ui/theme';
import { useLayoutSize } from '@/ui/use-layout-size';

import { EdgeFades } from './edge-fades';
import { ModeChip } from './mode-chip';
import { CameraRegion } from '../layout/camera-region';
import { useCameraLayout } from '../layout/use-camera-layout';
import { useCameraMode } from '../use-camera-mode';
import { useCameraState } from '../use-camera-state';

const CAPSULE_PADDING = 5;
const CAPSULE_FADE_WIDTH = 24;
const PORTRAIT_FADE_WIDTH = 56;

function useAvailableModes(): CaptureMode[] {
  const capabilities = useCameraState((state) => state.capabilities);
  return useMemo(
    () =>
      CAPTURE_MODES.filter((mode) => capabilities && listModeLenses(mode, capabilities).length > 0),
    [capabilities],
  );
}

/** The modes that this phone supports. The selected one scrolls to the center. */
export function ModeChips(): ReactElement | null {
  const { isLandscape, regions } = useCameraLayout();
  const { width } = regions.modeChips;
  const modes = useAvailableModes();
  const selectedMode = useCameraMode();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const centeredModeRef = useRef(selectedMode);
  const [centerXByMode, setCenterXByMode] = useState<Partial<Record<CaptureMode, number>>>({});
  const [{ width: rowWidth }, measureRow] = useLayoutSize();
  const isCapsuleScrollable = isLandscape && rowWidth + 2 * CAPSULE_PADDING > width;
  const capsulePadding = isCapsuleScrollable ? CAPSULE_FADE_WIDTH : CAPSULE_PADDING;
  const selectedCenterX = centerXByMode[selectedMode];
  // In portrait, padding lets the first and last chips reach the center, above the record button.
  const sidePadding = isLandscape ? capsulePadding : width / 2;

  useEffect(() => {
    if (selectedCenterX === undefined) return;
    const animated = centeredModeRef.current !== selectedMode && !isMotionReduced;
    centeredModeRef.current = selectedMode;
    scrollViewRef.current?.scrollTo({ x: sidePadding + selectedCenterX - width / 2, animated });
  }, [selectedMode, selectedCenterX, sidePadding, width, isMotionReduced]);

  function storeCenterX(mode: CaptureMode, layout: LayoutRectangle): void {
    setCenterXByMode((centers) => ({ ...centers, [mode]: layout.x + layout.width / 2 }));
  }

  if (modes.length === 0) return null;
  const Surface = isLandscape ? Scrim : View;
  return (
    <>
      <CameraRegion name="modeChips">
        <Surface style={[styles.surface, isLandscape && styles.capsule]}>
          <ScrollView
            ref={scrollViewRef}
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={{ paddingHorizontal: sidePadding }}
          >
            <View role="tablist" onLayout={measureRow} style={styles.row}>
              {modes.map((mode) => (
                <ModeChip
                  key={mode}
                  mode={mode}
                  isSelected={mode === selectedMode}
                  onLayout={({ nativeEvent }) => storeCenterX(mode, nativeEvent.layout)}
                />
              ))}
            </View>
          </ScrollView>
          {isCapsuleScrollable && (
            <EdgeFades
              rect={{ ...regions.modeChips, left: 0, top: 0 }}
              fadeWidth={CAPSULE_FADE_WIDTH}
            />
          )}
        </Surface>
      </CameraRegion>
      {/* As tall as the backdrop, so that they leave no edge over a bright picture. */}
      {!isLandscape && (
        <EdgeFades rect={regions.controlsBackdrop} fadeWidth={PORTRAIT_FADE_WIDTH} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { maxWidth: '100%', height: TOUCH_TARGET_SIZE },
  capsule: { borderRadius: TOUCH_TARGET_SIZE / 2, overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
