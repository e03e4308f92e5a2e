import CameraOff from 'lucide-react-native/icons/camera-off';
import Pause from 'lucide-react-native/icons/pause';
import Phone from 'lucide-react-native/icons/phone';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkflows } from '@/features/root/workflows-context';
import { StateMessage } from '@/ui/state-message';
import { colors } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import type { CameraInterruption } from '@capture-engine/contract';

import { useCameraState } from '../use-camera-state';

type Message = ComponentProps<typeof StateMessage>;

const INTERRUPTION_MESSAGES: Record<CameraInterruption, Message> = {
  phone_call: {
    icon: Phone,
    title: 'Paused for a call',
    text: 'The camera comes back when the call ends.',
  },
  in_use_by_other_app: {
    icon: CameraOff,
    title: 'Another app has the camera',
    text: 'Close that app to keep filming.',
  },
  critical_heat: {
    icon: Thermometer,
    iconColor: 'warning',
    title: 'Your phone needs to cool down',
    text: 'Move it out of the sun. The camera comes back by itself.',
  },
  other: {
    icon: Pause,
    title: 'Camera paused',
    text: 'It comes back as soon as your phone allows.',
  },
};

const FAILURE_MESSAGE: Message = {
  icon: CameraOff,
  iconColor: 'warning',
  title: 'The camera isn’t responding',
  text: 'Your takes are safe. If this keeps happening, restart your phone.',
};

/** Covers the viewfinder while the camera is interrupted or has failed. */
export function CameraStatusMessage(): ReactElement | null {
  const { cameraSession } = useWorkflows();
  const isVisible = useCameraState((state) => state.isVisible);
  const hasFailed = useCameraState(({ status }) => status === 'failed');
  const interruption = useCameraState((state) => state.interruption.cameraInterruption);

  const message = hasFailed
    ? { ...FAILURE_MESSAGE, action: { label: 'Try again', onPress: cameraSession.retryCamera } }
    : interruption && INTERRUPTION_MESSAGES[interruption];
  // On a phone, the role `alert` announces nothing.
  useAnnouncement(isVisible ? message?.title : undefined);

  if (!message) return null;

  return (
    <View role="alert" style={[StyleSheet.absoluteFill, styles.cover]}>
      <StateMessage {...message} />
    </View>
  );
}

const styles = StyleSheet.create({ cover: { backgroundColor: colors.surface } });
