import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCameraLayout } from '../layout/use-camera-layout';

const DARK = 'rgba(0,0,0,0.9)';
const CLEAR = 'rgba(0,0,0,0)';

/**
 * Darkens both ends of the portrait mode chips, to show that they scroll. It is as tall as their
 * backdrop, so that it leaves no edge over a bright picture.
 */
export function EdgeFades(): ReactElement {
  return (
    <LinearGradient
      colors={[DARK, CLEAR, CLEAR, DARK]}
      locations={[0, 0.14, 0.86, 1]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[styles.fades, useCameraLayout().regions.controlsBackdrop]}
    />
  );
}

const styles = StyleSheet.create({ fades: { position: 'absolute', pointerEvents: 'none' } });
