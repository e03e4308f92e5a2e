import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DialKind } from '@/domain/exposure/manual-values';
import { ShootingControls } from '@/features/camera/controls/shooting-controls';
import { CameraRegion } from '@/features/camera/layout/camera-region';
import { useCameraState, useIsCameraAvailable } from '@/features/camera/use-camera-state';
import type { MonitorStripProps } from '@/features/monitor/monitor-strip';
import { useWorkflows } from '@/features/root/workflows-context';
import { useIsPro } from '@/store/entitlement';
import { DismissArea } from '@/ui/dismiss-area';

import { DialPanel } from './dial-panel';
import { useDialRestriction } from './use-dial-restriction';

interface DialScreenProps extends MonitorStripProps {
  kind: DialKind;
  onClose: () => void;
  /** Runs when a link opens the dial on the free tier, or when Pro is revoked. */
  onProRequired: () => void;
}

/** Lies over the Camera screen. A touch outside its controls closes it. */
export function DialScreen({
  kind,
  onClose,
  onOpenDial,
  onOpenSettings,
  onProRequired,
}: DialScreenProps): ReactElement {
  const { manualControls } = useWorkflows();
  const format = useCameraState((state) => state.format);
  const isPro = useIsPro();
  const isCameraAvailable = useIsCameraAvailable();
  const isUsable = useDialRestriction(kind) === null && isCameraAvailable;

  useLayoutEffect(() => {
    manualControls.setOpenDial(kind);
    return () => manualControls.setOpenDial(null);
  }, [kind, manualControls]);

  useFocusEffect(
    useCallback(() => {
      if (!isUsable) onClose();
      else if (!isPro) onProRequired();
    }, [isPro, isUsable, onClose, onProRequired]),
  );

  return (
    <View onAccessibilityEscape={onClose} style={styles.screen}>
      <DismissArea accessible={false} focusable={false} onPress={onClose} />
      <CameraRegion name="dial" align="fill">
        {format && <DialPanel kind={kind} format={format} onClose={onClose} />}
      </CameraRegion>
      <ShootingControls
        onOpenDial={(pressedKind) => (pressedKind === kind ? onClose() : onOpenDial(pressedKind))}
        onOpenSettings={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
