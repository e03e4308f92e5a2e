import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

const DARK = 'rgba(0,0,0,0.9)';
const CLEAR = 'rgba(0,0,0,0)';

/** Darkens both ends of a row, to show that it scrolls. */
export function EdgeFades(): ReactElement {
  return (
    <LinearGradient
      colors={[DARK, CLEAR, CLEAR, DARK]}
      locations={[0, 0.14, 0.86, 1]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, styles.fades]}
    />
  );
}

const styles = StyleSheet.create({ fades: { pointerEvents: 'none' } });
