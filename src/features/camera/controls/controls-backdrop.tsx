import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraLayout } from '../layout/use-camera-layout';

/** Pure black rather than a `Scrim`, so that it shows only where it overlaps the picture. */
export function ControlsBackdrop(): ReactElement {
  return <View style={[styles.backdrop, useCameraLayout().regions.controlsBackdrop]} />;
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', backgroundColor: 'rgba(0,0,0,0.78)' },
});
