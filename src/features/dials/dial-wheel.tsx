import { type ReactElement, useMemo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { findNearestStepIndex, listDialSteps } from '@/domain/exposure/dial-steps';
import type { DialKind } from '@/domain/exposure/manual-values';
import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { getStepDirection, STEP_ACTIONS } from '@/ui/step-actions';

import { AutoButton } from './auto-button';
import { DIAL_TITLES } from './dial-titles';
import { useManualValue, useReportedValue } from './use-dial-values';
import { useShutterNotation } from './use-shutter-notation';
import { useWheelMotion } from './use-wheel-motion';
import { WheelScale } from './wheel-scale';

/** In points. The scales with over 100 steps are denser. */
const STEP_WIDTHS: Record<DialKind, number> = { shutter: 17, iso: 16, whiteBalance: 8, focus: 8 };

interface DialWheelProps {
  kind: DialKind;
  format: CaptureFormat;
  /** Read by screen readers. */
  valueText: string;
}

/** The "A" button and the wheel. Turning the wheel makes the value manual. */
export function DialWheel({ kind, format, valueText }: DialWheelProps): ReactElement {
  const { haptics } = useServices();
  const { manualControls } = useWorkflows();
  const { unit } = useShutterNotation();
  const steps = useMemo(() => listDialSteps(kind, format, unit), [kind, format, unit]);
  const manualValue = useManualValue(kind);
  const selectedIndex = useReportedValue(kind, (reportedValue) => {
    const value = manualValue ?? reportedValue;
    return value === null ? Math.floor(steps.length / 2) : findNearestStepIndex(steps, value);
  });
  const isManual = manualValue !== null;
  const stepWidth = STEP_WIDTHS[kind];

  function selectStep(index: number, stepCount: number): void {
    const step = steps[index];
    if (!step) return;
    for (let tickIndex = 0; tickIndex < stepCount; tickIndex++) haptics.playHaptic('tick');
    manualControls.setValue(kind, step.value);
  }

  const { position, gesture, stopTurning } = useWheelMotion({
    selectedIndex,
    maxIndex: steps.length - 1,
    stepWidth,
    onTurn: selectStep,
  });

  function selectAdjacentStep(event: AccessibilityActionEvent): void {
    selectStep(selectedIndex + getStepDirection(event), 1);
  }

  function selectAutomatic(): void {
    stopTurning();
    haptics.playHaptic('impact');
    manualControls.setValue(kind, null);
  }

  return (
    <>
      <AutoButton isSelected={!isManual} onPress={selectAutomatic} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={`${DIAL_TITLES[kind]} dial`}
          aria-valuetext={valueText}
          accessibilityActions={STEP_ACTIONS}
          onAccessibilityAction={selectAdjacentStep}
          style={styles.wheel}
        >
          <WheelScale steps={steps} position={position} stepWidth={stepWidth} isManual={isManual} />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  wheel: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
