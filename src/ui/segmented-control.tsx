import { createContext, type ReactElement, use } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ControlText } from './control-text';
import { Icon, type IconComponent } from './icon';
import { colors, radii, spacing } from './theme';
import { Touchable } from './touchable';

/** Plays the haptic of a selection. */
export const SelectionHapticContext = createContext<() => void>(() => undefined);

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const playHaptic = use(SelectionHapticContext);

  function selectValue(selectedValue: Value): void {
    playHaptic();
    onChange(selectedValue);
  }

  return (
    <View accessibilityRole="radiogroup" aria-label={label} style={[styles.group, style]}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        const unselectedColor = option.isDisabled ? 'textDisabled' : 'textSecondary';
        const color = isSelected ? 'background' : unselectedColor;
        return (
          <Touchable
            key={option.label}
            accessibilityRole="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <ControlText variant="chip" color={color}>
                {option.label}
              </ControlText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignSelf: 'center', paddingHorizontal: spacing.xxs },
  // The track is drawn shorter than the 44-point touch targets that lie on it.
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 5,
    bottom: 5,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  target: { flexGrow: 1, justifyContent: 'center' },
  segment: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  selectedSegment: { backgroundColor: colors.text },
});
