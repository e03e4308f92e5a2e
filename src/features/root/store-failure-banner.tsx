import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import type { AppStore } from '@/store/app-store';
import { useAppStore } from '@/store/store-context';
import { Banner } from '@/ui/banner';
import { describeStoreFailure } from '@/workflows/notices/report-store-failures';

interface StoreFailureBannerProps {
  storeName: keyof AppStore;
  style?: StyleProp<ViewStyle>;
}

/** Stays on a screen for as long as the store behind that screen cannot load or save. */
export function StoreFailureBanner({
  storeName,
  style,
}: StoreFailureBannerProps): ReactElement | null {
  const { state, flushChanges } = useAppStore()[storeName];
  const persistenceState = useStore(state);
  const message = describeStoreFailure(storeName, persistenceState);
  if (message === null) return null;

  const retryAction = { label: 'Retry', onPress: () => void flushChanges() };
  return (
    <Banner
      icon={TriangleAlert}
      message={message}
      action={persistenceState.hasSaveFailed ? retryAction : undefined}
      style={style}
    />
  );
}
