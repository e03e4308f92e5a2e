import { createContext, type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';
import { ControlText } from '@/ui/control-text';
import { type ColorName, colors, radii, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** Stands for a value that the camera has not reported. */
export const MISSING_VALUE = '–';

export const IsCompactContext = createContext(false);

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
};

interface MonitorCellProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** Replaces `value` for screen readers. */
  accessibilityValueText?: string;
  accessibilityHint: string;
  /** Marks the cell whose dial is open. */
  isSelected?: boolean;
  /** Without it the cell is only a readout. */
  onPress?: () => void;
  /** Is drawn instead of `value`. */
  graphic?: ReactElement;
}

export function MonitorCell({
  label,
  value,
  valueColor = 'text',
  accessibilityLabel = label,
  accessibilityValueText = value,
  accessibilityHint,
  isSelected,
  onPress,
  graphic,
}: MonitorCellProps): ReactElement {
  const { haptics } = useServices();
  const isCompact = use(IsCompactContext);

  function handlePress(): void {
    haptics.playHaptic('tick');
    onPress?.();
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={accessibilityValueText}
      aria-selected={isSelected}
      accessibilityHint={onPress && accessibilityHint}
      disabled={!onPress}
      onPress={handlePress}
      style={[styles.cell, isCompact && styles.compactCell]}
    >
      {isSelected && <View style={styles.selection} />}
      <ControlText
        variant="monitorLabel"
        color={isSelected ? 'accent' : 'textOnScrim'}
        {...SINGLE_LINE_PROPS}
      >
        {label}
      </ControlText>
      {graphic ?? (
        <ControlText
          variant={isCompact ? 'monitorCompact' : 'monitorValue'}
          color={valueColor}

          {...SINGLE_LINE_PROPS}
        >
          {value}
        </ControlText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingLeft: spacing.sm, paddingTop: spacing.xxs },
  compactCell: { paddingLeft: 5 },
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radii.selection,
    borderWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: colors.surface,
  },
});
