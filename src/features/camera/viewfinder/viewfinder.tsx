import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { MainPicture } from '@/features/modes/main-picture';
import { colors } from '@/ui/theme';

import { useBackgroundGesture } from './use-background-gesture';
import { useZoomGesture } from './use-zoom-gesture';
import { useCameraLayout } from '../layout/use-camera-layout';

/** The whole captured frame. `children` lie over it, and a later child takes a touch first. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const { preview } = useCameraLayout().regions;
  const backgroundGesture = useBackgroundGesture();
  // A ring can cover much of the picture, so a pinch may also start on `children`.
  const zoomGesture = useZoomGesture();

  return (
    <GestureDetector gesture={zoomGesture}>
      <View testID="viewfinder" style={[styles.viewfinder, preview]}>
        <GestureDetector gesture={backgroundGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <MainPicture />
          </View>
        </GestureDetector>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewfinder: { position: 'absolute', overflow: 'hidden', backgroundColor: colors.surface },
});
