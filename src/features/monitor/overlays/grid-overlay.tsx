import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '@/store/settings';
import { colors, shadows } from '@/ui/theme';

const THIRDS = ['33.333%', '66.667%'] as const;

/** Divides the picture into thirds. */
export function GridOverlay(): ReactElement | null {
  if (!useSetting('isGridVisible')) return null;
  return (
    <View testID="grid-overlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {THIRDS.map((left) => (
        <View key={left} style={[styles.line, styles.vertical, { left }]} />
      ))}
      {THIRDS.map((top) => (
        <View key={top} style={[styles.line, styles.horizontal, { top }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  line: {
    position: 'absolute',
    backgroundColor: colors.gridLine,
    boxShadow: shadows.gridLine,
  },
  vertical: { top: 0, bottom: 0, width: 1 },
  horizontal: { left: 0, right: 0, height: 1 },
});
