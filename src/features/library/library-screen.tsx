import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '@/domain/text/format-count';
import { formatSize } from '@/domain/text/format-size';
import { PhotosDeniedBanner } from '@/features/onboarding/photos-denied-banner';
import { StoreFailureBanner } from '@/features/root/store-failure-banner';
import { useBackHandler } from '@/features/root/use-back-handler';
import { useLibrarySizeBytes } from '@/store/library-size';
import { useDatedTakeIds, useIsLibraryLoaded } from '@/store/takes';
import { Button } from '@/ui/button';
import { Illustration } from '@/ui/illustration';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Spinner } from '@/ui/spinner';
import { StateMessage } from '@/ui/state-message';
import { spacing } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { ImportButton } from './import-button';
import { SelectionBar } from './selection-bar';
import { TakeGrid } from './take-grid';

interface LibraryScreenProps {
  onBack: () => void;
  onOpenCamera: () => void;
  onOpenTake: (takeId: string) => void;
}

export function LibraryScreen({
  onBack,
  onOpenCamera,
  onOpenTake,
}: LibraryScreenProps): ReactElement {
  const takes = useDatedTakeIds();
  const sizeBytes = useLibrarySizeBytes();
  const isLoaded = useIsLibraryLoaded();
  const isLandscape = useIsLandscape();
  const insets = useSafeAreaInsets();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const hasTakes = takes.length > 0;
  useBackHandler(selectedIds ? () => setSelectedIds(null) : null);

  function toggleSelection(takeId: string): void {
    const nextIds = new Set(selectedIds);
    if (nextIds.has(takeId)) nextIds.delete(takeId);
    else nextIds.add(takeId);
    setSelectedIds(nextIds);
  }

  return (
    <Screen extendsToBottomEdge>
      <ScreenHeader
        title="Library"
        subtitle={
          hasTakes
            ? `${formatCount(takes.length, 'take', 'takes')} · ${formatSize(sizeBytes)}`
            : undefined
        }
        onBack={onBack}
        actions={
          <>
            {!selectedIds && <ImportButton onImported={onOpenTake} />}
            {hasTakes && (
              <Button
                label={selectedIds ? 'Done' : 'Select'}
                variant="secondary"
                size="compact"
                onPress={() => setSelectedIds(selectedIds ? null : new Set())}
              />
            )}
          </>
        }
      />
      <StoreFailureBanner storeName="library" style={styles.banner} />
      <PhotosDeniedBanner style={styles.banner} />
      {!isLoaded && <Spinner label="Loading" style={styles.spinner} />}
      {isLoaded && !hasTakes && (
        <StateMessage
          illustration={<Illustration width={isLandscape ? 128 : 168} />}
          title="No takes yet"
          text="Film sideways once, and both the horizontal and the vertical appear here."
          action={{ label: 'Open camera', onPress: onOpenCamera }}
        />
      )}
      {hasTakes && (
        <TakeGrid
          takes={takes}
          selectedIds={selectedIds}
          bottomPadding={selectedIds ? 0 : insets.bottom}
          onPressTake={selectedIds ? toggleSelection : onOpenTake}
        />
      )}
      {selectedIds && (
        <SelectionBar selectedIds={selectedIds} onDeleted={() => setSelectedIds(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  spinner: { flex: 1 },
});
