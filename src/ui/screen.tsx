import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from './theme';

interface ScreenProps {
  children: ReactNode;
  /** For a list that scrolls under the home bar and pads its own content by the bottom inset. */
  extendsToBottomEdge?: boolean;
  /** Applies to the content inside the safe area. */
  style?: StyleProp<ViewStyle>;
}

/** A black screen whose content stays inside the safe area. */
export function Screen({
  children,
  extendsToBottomEdge = false,
  style,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: extendsToBottomEdge ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
});
