import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { fitSize } from '@/ui/rect';
import { colors, radii } from '@/ui/theme';
import { useLayoutSize } from '@/ui/use-layout-size';

interface FittedFrameProps {
  /** Width divided by height. Null fills the available space. */
  aspectRatio: number | null;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The largest rounded frame of `aspectRatio` that fits the available space, centered in it. */
export function FittedFrame({ aspectRatio, children, style }: FittedFrameProps): ReactElement {
  const [availableSize, measureContainer] = useLayoutSize();
  const frameSize = aspectRatio ? fitSize(availableSize, aspectRatio) : availableSize;

  return (
    <View style={[styles.container, style]} onLayout={measureContainer}>
      <View style={[styles.frame, frameSize]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
