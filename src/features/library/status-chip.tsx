import Check from 'lucide-react-native/icons/check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TakeStatus } from '@/domain/take/take';
import { AppText } from '@/ui/app-text';
import { Icon, type IconComponent } from '@/ui/icon';
import { type ColorName, colors, radii, spacing } from '@/ui/theme';

export type ChipStatus = TakeStatus | 'drive_absent';

const CHIPS: Record<ChipStatus, { label: string; icon: IconComponent; color: ColorName }> = {
  recording: { label: 'Recording', icon: CircleDot, color: 'danger' },
  processing: { label: 'Processing', icon: RefreshCw, color: 'accent' },
  ready: { label: 'Ready', icon: Check, color: 'text' },
  failed: { label: 'Failed', icon: TriangleAlert, color: 'danger' },
  drive_absent: { label: 'Connect the drive', icon: HardDrive, color: 'warning' },
};

export function StatusChip({ status }: { status: ChipStatus }): ReactElement {
  const { label, icon, color } = CHIPS[status];
  return (
    <View style={styles.chip}>
      <Icon icon={icon} size={13} color={color} />
      <AppText variant="footnote" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
  label: { flexShrink: 1 },
});
