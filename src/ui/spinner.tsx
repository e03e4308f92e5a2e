import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors } from './theme';

interface SpinnerProps {
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The label is on a `View`, because a native `ActivityIndicator` ignores `aria-label`. */
export function Spinner({ label, color = 'text', style }: SpinnerProps): ReactElement {
  return (
    <View accessible aria-label={label} style={[styles.container, style]}>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { justifyContent: 'center' } });
