import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '@/ui/theme';

export const ROW_MIN_HEIGHT = 52;
const DIVIDER_HEIGHT = 1;

/** Draws a divider just above its row, where a container that clips hides that of the first row. */
export function RowFrame({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      <Divider style={styles.divider} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: {
    position: 'absolute',
    top: -DIVIDER_HEIGHT,
    left: spacing.lg,
    right: 0,
    height: DIVIDER_HEIGHT,
  },
});
