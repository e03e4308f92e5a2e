import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { colors, radii, spacing } from '@/ui/theme';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View style={[styles.mark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.full,
    borderColor: colors.text,
    backgroundColor: colors.scrim,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
});
