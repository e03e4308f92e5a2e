import { type ReactElement, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { StoreFailureBanner } from '@/features/root/store-failure-banner';
import { Screen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { spacing } from '@/ui/theme';

import { AboutSection } from './sections/about-section';
import { CaptureSections } from './sections/capture-sections';
import { ControlsSection } from './sections/controls-section';
import { ProSection } from './sections/pro-section';
import { StorageSection } from './sections/storage-section';

/** At the default text size, each column then fits the six frame rates. */
const MIN_TWO_COLUMN_WIDTH = 660;

interface SettingsScreenProps {
  /** Whether the list opens scrolled to the storage and sound rows. */
  startsAtStorage: boolean;
  onBack: () => void;
  onOpenScripts: () => void;
  onOpenPro: () => void;
}

export function SettingsScreen({
  startsAtStorage,
  onBack,
  onOpenScripts,
  onOpenPro,
}: SettingsScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const contentWidth = useSafeAreaFrame().width - insets.left - insets.right;
  const hasTwoColumns =
    contentWidth >= MIN_TWO_COLUMN_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const columnStyle = hasTwoColumns && styles.column;
  const listRef = useRef<ScrollViewInstance>(null);
  const isScrollPendingRef = useRef(startsAtStorage);

  function scrollToStorageOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (!isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    listRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <Screen extendsToBottomEdge>
      <ScreenHeader title="Settings" onBack={onBack} />
      <StoreFailureBanner storeName="preferences" style={styles.banner} />
      <ScrollView
        ref={listRef}
        style={styles.list}
        contentContainerStyle={[
          styles.content,
          hasTwoColumns && styles.columns,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <View style={columnStyle}>
          <CaptureSections />
        </View>
        <View style={columnStyle} onLayout={scrollToStorageOnce}>
          <StorageSection />
          <ControlsSection onOpenScripts={onOpenScripts} />
          <ProSection onOpenPro={onOpenPro} />
          <AboutSection />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  list: { marginTop: spacing.xs },
  content: { paddingHorizontal: spacing.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  column: { flex: 1 },
});
