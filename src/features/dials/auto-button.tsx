import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from '@/ui/control-text';
import { colors, radii } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface AutoButtonProps {
  isSelected: boolean;
  onPress: () => void;
}

export function AutoButton({ isSelected, onPress }: AutoButtonProps): ReactElement {
  return (
    <Touchable
      aria-label="Automatic"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.button, isSelected && styles.selected]}
    >
      <ControlText variant="label" color={isSelected ? 'background' : 'text'}>
        A
      </ControlText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
  selected: { backgroundColor: colors.text },
});
