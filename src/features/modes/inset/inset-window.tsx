import { type ReactElement, useEffect } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { computeInsetGeometry } from '@/domain/modes/inset-geometry';
import type { InsetShape } from '@/domain/take/take-events';
import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { useWorkflows } from '@/features/root/workflows-context';
import { useTeleprompterState } from '@/features/teleprompter/use-teleprompter-state';
import { useServices } from '@/services/services-context';
import { colors } from '@/ui/theme';
import type { PreviewSource } from '@capture-engine/contract';

import { findUncoveredCenter } from './find-uncovered-center';
import { useInsetGesture } from './use-inset-gesture';

const SHAPE_LABELS: Record<InsetShape, string> = {
  rect: 'Rectangle',
  rounded: 'Rounded',
  circle: 'Circle',
};

const CORNER_ACTIONS = [
  { name: 'topLeft', label: 'Move to top left', center: { x: 0, y: 0 } },
  { name: 'topRight', label: 'Move to top right', center: { x: 1, y: 0 } },
  { name: 'bottomLeft', label: 'Move to bottom left', center: { x: 0, y: 1 } },
  { name: 'bottomRight', label: 'Move to bottom right', center: { x: 1, y: 1 } },
];
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Change shape' },
  ...CORNER_ACTIONS.map(({ name, label }) => ({ name, label })),
];

export function InsetWindow({ source }: { source: PreviewSource }): ReactElement {
  const { CameraPreview } = useServices();
  const { inset } = useWorkflows();
  const cameraLayout = useCameraLayout();
  const { preview } = cameraLayout.regions;
  const hasTeleprompter = useTeleprompterState(({ isEnabled }) => isEnabled);
  const shape = useStore(inset.state, (layout) => layout.shape);
  const { gesture, center } = useInsetGesture(shape, preview);

  // Under the teleprompter, the inset could be neither seen nor dragged.
  useEffect(() => {
    const uncoveredCenter =
      hasTeleprompter && findUncoveredCenter(inset.state.getState(), cameraLayout);
    if (uncoveredCenter) inset.moveInset(uncoveredCenter);
  }, [cameraLayout, hasTeleprompter, inset]);

  const geometry = computeInsetGeometry({ x: 0, y: 0, shape }, preview);
  const width = geometry.destinationRect.width * preview.width;
  const height = geometry.destinationRect.height * preview.height;
  const borderRadius = geometry.cornerRadius * Math.min(width, height);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computeInsetGeometry({ ...center.get(), shape }, preview).destinationRect;
    return { transform: [{ translateX: x * preview.width }, { translateY: y * preview.height }] };
  });

  function runAction({ nativeEvent }: AccessibilityActionEvent): void {
    const cornerAction = CORNER_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (cornerAction) inset.moveInset(cornerAction.center);
    else inset.cycleShape();
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        accessibilityRole="button"
        aria-label="Inset"
        aria-valuetext={SHAPE_LABELS[shape]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAction}
        style={[styles.window, { width, height }, positionStyle]}
      >
        <CameraPreview
          source={source}
          cornerRadius={borderRadius}
          style={StyleSheet.absoluteFill}
        />
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius }]} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, left: 0 },
  outline: { borderWidth: 2, borderColor: colors.text },
});
