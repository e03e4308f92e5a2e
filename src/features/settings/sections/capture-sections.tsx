import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCameraState } from '@/features/camera/use-camera-state';
import { useIsPermissionGranted } from '@/features/onboarding/use-is-permission-granted';
import { useWorkflows } from '@/features/root/workflows-context';
import { Banner } from '@/ui/banner';
import { Spinner } from '@/ui/spinner';
import { spacing } from '@/ui/theme';

import { PhotoSection } from './photo-section';
import { FormatSection } from '../format/format-section';
import { SettingsSection } from '../settings-section';
import { useCaptureRequest } from '../use-capture-request';

function MissingFormatsMessage(): ReactElement {
  const { permissions, cameraSession } = useWorkflows();
  const isGranted = useIsPermissionGranted('camera');
  const hasFailed = useCameraState(({ status }) => status === 'failed');

  if (!isGranted) {
    const action = { label: 'Allow', onPress: () => void permissions.requestPermission('camera') };
    return (
      <Banner icon={CameraOff} message="Allow camera access to choose a format" action={action} />
    );
  }
  if (hasFailed) {
    const action = { label: 'Retry', onPress: cameraSession.retryCamera };
    return <Banner icon={CameraOff} message="Couldn’t read this phone’s formats" action={action} />;
  }
  return <Spinner label="Reading formats" color="textSecondary" style={styles.spinner} />;
}

/** The sections that depend on what the camera reports. */
export function CaptureSections(): ReactElement {
  const request = useCaptureRequest();
  if (!request) {
    return (
      <SettingsSection title="Format">
        <MissingFormatsMessage />
      </SettingsSection>
    );
  }
  return (
    <>
      <FormatSection request={request} />
      <PhotoSection request={request} />
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xl } });
