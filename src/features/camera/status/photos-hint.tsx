import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PhotosDeniedBanner } from '@/features/onboarding/photos-denied-banner';
import { useIsLibraryLoaded, useLatestTakeId } from '@/store/takes';
import { colors } from '@/ui/theme';

/** Offers Photos access until the first take. Library does so afterwards, clear of the picture. */
export function PhotosHint(): ReactElement | null {
  const isLibraryLoaded = useIsLibraryLoaded();
  const hasTakes = useLatestTakeId() !== null;
  return isLibraryLoaded && !hasTakes ? <PhotosDeniedBanner style={styles.banner} /> : null;
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: 400, backgroundColor: colors.scrim },
});
