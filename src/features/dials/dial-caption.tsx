import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatExposureOffset } from '@/domain/exposure/format-dial-value';
import type { DialKind } from '@/domain/exposure/manual-values';
import { useCameraState } from '@/features/camera/use-camera-state';
import { useWorkflows } from '@/features/root/workflows-context';
import { ControlText } from '@/ui/control-text';
import { spacing } from '@/ui/theme';

import { DIAL_TITLES } from './dial-titles';

/** The name of the dial and, under a manual exposure, the light meter's reading. */
export function DialCaption({ kind }: { kind: DialKind }): ReactElement {
  // Above the sensor's ISO limit the preview is darker than a long exposure, so the meter is wrong.
  const isMetered = useCameraState(
    ({ controls: { exposure }, format }) =>
      exposure !== null && format !== null && exposure.iso <= format.videoFormat.isoRange.max,
  );
  const showsMeter = isMetered && (kind === 'shutter' || kind === 'iso');
  const meterText = useStore(useWorkflows().monitor.state, ({ values }) =>
    showsMeter && values ? formatExposureOffset(values.exposureOffsetEv) : null,
  );

  return (
    <View style={styles.caption}>
      <ControlText variant="dialTitle" color="textOnScrim">
        {DIAL_TITLES[kind]}
      </ControlText>
      {meterText !== null && <ControlText variant="monoSmall">{meterText}</ControlText>}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingLeft: spacing.xs },
});
