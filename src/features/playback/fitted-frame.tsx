import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii } from '@/ui/theme';

interface FittedFrameProps {
  /** Width divided by height. Null fills the available space. */
  aspectRatio: number | null;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The largest rounded frame of `aspectRatio` that fits the available space, centered in it. */
export function FittedFrame({ aspectRatio, children, style }: FittedFrameProps): ReactElement {
  const [available, setAvailable] = useState({ width: 0, height: 0 });
  const width = aspectRatio
    ? Math.min(available.width, available.height * aspectRatio)
    : available.width;
  const height = aspectRatio ? width / aspectRatio : available.height;

  return (
    <View
      style={[styles.space, style]}
      onLayout={(event) => setAvailable(event.nativeEvent.layout)}
    >
      <View style={[styles.frame, { width, height }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
