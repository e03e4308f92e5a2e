import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotosDeniedBanner } from '@/features/onboarding/photos-denied-banner';
import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';
import { useIsLibraryLoaded, useLatestTakeId } from '@/store/takes';
import { colors } from '@/ui/theme';

/** Offers Photos access until it is dismissed or a take exists. Library always offers it. */
export function PhotosHint(): ReactElement | null {
  const store = useAppStore();
  const isDismissed = useSetting('isPhotosHintDismissed');
  const isLibraryLoaded = useIsLibraryLoaded();
  const hasTakes = useLatestTakeId() !== null;
  if (isDismissed || !isLibraryLoaded || hasTakes) return null;

  return (
    <PhotosDeniedBanner
      onDismiss={() => updateSettings(store, { isPhotosHintDismissed: true })}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: 400, backgroundColor: colors.scrim },
});
