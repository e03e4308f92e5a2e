import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { formatDialValue } from '@/domain/exposure/format-dial-value';
import type { DialKind } from '@/domain/exposure/manual-values';
import { ControlText } from '@/ui/control-text';
import { IconButton } from '@/ui/icon-button';
import { Scrim } from '@/ui/scrim';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';

import { DialCaption } from './dial-caption';
import { DialWheel } from './dial-wheel';
import { ShutterOptions } from './shutter-options';
import { useManualValue, useReportedValue } from './use-dial-values';
import { useShutterNotation } from './use-shutter-notation';

interface DialPanelProps {
  kind: DialKind;
  format: CaptureFormat;
  onClose: () => void;
}

export function DialPanel({ kind, format, onClose }: DialPanelProps): ReactElement {
  const notation = useShutterNotation();
  const manualValue = useManualValue(kind);
  const valueText = useReportedValue(kind, (reportedValue) => {
    const value = manualValue ?? reportedValue;
    return value === null ? 'Auto' : formatDialValue(kind, value, notation);
  });

  return (
    <Scrim style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.headerSide}>
          <DialCaption kind={kind} />
        </View>
        <ControlText variant="dialValue" color={manualValue === null ? 'text' : 'accent'}>
          {valueText}
        </ControlText>
        <View style={styles.headerSide}>
          {kind === 'shutter' && <ShutterOptions format={format} />}
        </View>
      </View>
      <View style={styles.controls}>
        {/* A different scale starts at rest: a fling on one must not continue on the next. */}
        <DialWheel
          key={`${kind} ${notation.unit} ${format.lens.id}`}
          kind={kind}
          format={format}
          valueText={valueText}
        />
        <IconButton icon={Check} label="Done" onPress={onClose} />
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.panel,
  },
  header: { height: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  headerSide: { flex: 1 },
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
