import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useWorkflows } from '@/features/root/workflows-context';
import { Banner } from '@/ui/banner';

export function PhotosDeniedBanner({
  onDismiss,
  style,
}: {
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { permissions } = useWorkflows();
  const { isLoaded, photoLibrary } = useStore(permissions.state);
  if (!isLoaded || photoLibrary === 'granted') return null;

  return (
    <Banner
      icon={ImageOff}
      message="Photos access is off, so takes are kept only in this app."
      action={{ label: 'Allow', onPress: () => void permissions.requestPermission('photoLibrary') }}
      onDismiss={onDismiss}
      style={style}
    />
  );
}
