import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '@/services/services-context';
import { colors } from '@/ui/theme';

import { useViewfinderGesture } from './use-viewfinder-gesture';
import { useCameraLayout } from '../layout/use-camera-layout';

/** The whole captured frame. `children` lie over it, and a later child takes a touch first. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const { CameraPreview } = useServices();
  const { preview } = useCameraLayout().regions;
  const gesture = useViewfinderGesture();

  return (
    <View testID="viewfinder" style={[styles.viewfinder, preview]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <CameraPreview source="primary" style={StyleSheet.absoluteFill} />
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surface },
});
