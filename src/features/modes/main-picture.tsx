import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeFittedRect } from '@/domain/modes/inset-geometry';
import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { useServices } from '@/services/services-context';
import { colors } from '@/ui/theme';

import { useReactionClip } from './use-reaction-clip';

/** Fills the viewfinder with the camera, or with the whole of the video that Reaction records over. */
export function MainPicture(): ReactElement {
  const { CameraPreview } = useServices();
  const { preview } = useCameraLayout().regions;
  const clip = useReactionClip();
  if (!clip) return <CameraPreview source="primary" style={StyleSheet.absoluteFill} />;

  const { width, height } = computeFittedRect(clip, preview);
  return (
    <View style={[StyleSheet.absoluteFill, styles.letterbox]}>
      <CameraPreview
        source="reaction_clip"
        style={{ width: width * preview.width, height: height * preview.height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  letterbox: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
});
