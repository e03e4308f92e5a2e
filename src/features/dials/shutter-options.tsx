import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { supportsLongShutter } from '@/domain/exposure/exposure-limits';
import type { ShutterUnit } from '@/domain/exposure/shutter-angle';
import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';
import { spacing } from '@/ui/theme';

import { useIsShutterStacked } from './use-dial-values';

const UNIT_OPTIONS: SegmentOption<ShutterUnit>[] = [
  { value: 'fraction', label: '1/x', accessibilityLabel: 'Fraction of a second' },
  { value: 'degrees', label: 'Deg', accessibilityLabel: 'Degrees' },
];

/** The unit of a video shutter, or the label of a long shutter that is stacked. */
export function ShutterOptions({ format }: { format: CaptureFormat }): ReactElement | null {
  const store = useAppStore();
  const unit = useSetting('shutterUnit');
  const isStacked = useIsShutterStacked();

  if (!supportsLongShutter(format)) {
    return (
      <SegmentedControl
        label="Shutter unit"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(shutterUnit) => updateSettings(store, { shutterUnit })}
        style={styles.trailing}
      />
    );
  }
  if (!isStacked) return null;
  return (
    <View style={[styles.trailing, styles.stackedLabel]}>
      <Icon icon={Layers} size={16} />
      <ControlText variant="chip">Stacked</ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { alignSelf: 'flex-end' },
  stackedLabel: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: spacing.xs },
});
