import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/ui/theme';

import { useCameraLayout } from '../layout/use-camera-layout';

/** Pure black rather than a `Scrim`, so that it shows only where it overlaps the picture. */
export function ControlsBackdrop(): ReactElement {
  return <View style={[styles.backdrop, useCameraLayout().regions.controlsBackdrop]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', backgroundColor: colors.controlsBackdrop },
});
