import { useIsFocused } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { StoreResultBanner } from '@/features/pro/store-result-banner';
import { useWorkflows } from '@/features/root/workflows-context';
import { type Entitlement, useEntitlement } from '@/store/entitlement';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { colors, spacing } from '@/ui/theme';

import { LinkRow } from '../rows/link-row';
import { SettingsRow } from '../rows/settings-row';
import { SettingsSection } from '../settings-section';

const STATUS_LABELS: Record<Entitlement['source'], string> = {
  none: 'Unlock',
  purchase: 'Unlocked',
  family: 'Shared by family',
};

export function ProSection({ onOpenPro }: { onOpenPro: () => void }): ReactElement {
  const { entitlement } = useWorkflows();
  const { isPro, source } = useEntitlement();
  const { activeRequest, isRequestSlow, result } = useStore(entitlement.state);
  const bannerResult = isRequestSlow ? 'slow' : result;
  const isRestoring = activeRequest === 'restore';
  // The Pro sheet shows and announces the same state while it covers this screen.
  const isFocused = useIsFocused();

  // Leaving clears the result, so that it does not reappear later.
  useEffect(() => entitlement.cancelRequest, [entitlement]);

  return (
    <SettingsSection title="Purchase">
      <LinkRow
        title="Pro"
        note={isPro ? null : 'You’re using the free version'}
        valueLabel={STATUS_LABELS[source]}
        onPress={onOpenPro}
      />
      <SettingsRow
        title="Restore purchase"
        aria-busy={isRestoring}
        isDisabled={activeRequest !== null}
        accessory={
          isRestoring ? (
            <ActivityIndicator color={colors.textSecondary} />
          ) : (
            <Icon icon={RotateCcw} size={18} color="textDisabled" />
          )
        }
        onPress={() => void entitlement.restorePro()}
      />
      {isFocused && bannerResult && (
        <View style={styles.result}>
          <StoreResultBanner result={bannerResult} />
          {isRequestSlow && (
            <Button
              label="Cancel"
              variant="link"
              size="compact"
              onPress={entitlement.cancelRequest}
            />
          )}
        </View>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.xs, padding: spacing.sm, paddingTop: 0 },
});
