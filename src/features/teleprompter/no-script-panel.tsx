import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CameraRegion } from '@/features/camera/layout/camera-region';
import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { Scrim } from '@/ui/scrim';
import { StateMessage } from '@/ui/state-message';
import { colors } from '@/ui/theme';

import { MIN_FULL_COLUMN_HEIGHT } from './panel-metrics';

export function NoScriptPanel({ onOpenScripts }: { onOpenScripts: () => void }): ReactElement {
  const { isLandscape, regions } = useCameraLayout();
  const isFullColumn = regions.teleprompter.height >= MIN_FULL_COLUMN_HEIGHT;
  const isShortened = isLandscape && !isFullColumn;

  return (
    <CameraRegion name="teleprompter" align="fill">
      <Scrim style={styles.panel}>
        <StateMessage
          icon={isFullColumn ? ScrollText : undefined}
          title="Nothing to read yet"
          text={
            isShortened ? undefined : 'Your script scrolls here, so your eyes stay on the lens.'
          }
          textColor="textOnScrim"
          action={{ label: 'Open Scripts', onPress: onOpenScripts }}
          style={styles.message}
        />
      </Scrim>
    </CameraRegion>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden' },
  message: { backgroundColor: colors.teleprompterTextArea },
});
