import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Rect } from '@/ui/rect';
import { colors } from '@/ui/theme';

/** Darkens `fadeWidth` points at both ends of `rect`, to show that the row under it scrolls. */
export function EdgeFades({ rect, fadeWidth }: { rect: Rect; fadeWidth: number }): ReactElement {
  const fadeFraction = fadeWidth / rect.width;

  return (
    <LinearGradient
      colors={[colors.edgeFade, 'transparent', 'transparent', colors.edgeFade]}
      locations={[0, fadeFraction, 1 - fadeFraction, 1]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[styles.fades, rect]}
    />
  );
}

const styles = StyleSheet.create({ fades: { position: 'absolute', pointerEvents: 'none' } });
