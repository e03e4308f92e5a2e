import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Scrim } from '@/ui/scrim';
import { colors, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';

const TRACK_HEIGHT = 34;

/** A row of `OptionButton`s over the picture. It scrolls when it does not fit. */
export function OptionBar({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="toolbar" aria-label={label} style={styles.bar}>
      <Scrim style={styles.track} />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function OptionDivider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  bar: { maxWidth: '100%', height: TOUCH_TARGET_SIZE, paddingHorizontal: 3 },
  // The track is drawn shorter than the 44-point touch targets that lie on it.
  track: {
    position: 'absolute',
    top: (TOUCH_TARGET_SIZE - TRACK_HEIGHT) / 2,
    right: 0,
    left: 0,
    height: TRACK_HEIGHT,
    borderRadius: TRACK_HEIGHT / 2,
  },
  row: { alignItems: 'center' },
  divider: {
    width: 1,
    height: 16,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.highlight,
  },
});
