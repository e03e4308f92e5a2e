import type { ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';

import { colors } from './theme';

/** Fills its parent behind a menu or panel, and takes every touch outside it. */
export function DismissArea(props: Omit<PressableProps, 'style' | 'children'>): ReactElement {
  return <Pressable {...props} style={[StyleSheet.absoluteFill, styles.area]} />;
}

const styles = StyleSheet.create({ area: { backgroundColor: colors.touchTarget } });
