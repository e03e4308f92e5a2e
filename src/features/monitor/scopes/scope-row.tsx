import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';
import { updateSettings, useSetting } from '@/store/settings';
import { useAppStore } from '@/store/store-context';
import { ControlText } from '@/ui/control-text';
import { spacing } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';

interface ScopeRowProps {
  label: string;
  settingKey: 'isPeakingEnabled' | 'isZebraEnabled' | 'isHistogramEnabled';
  isDisabled: boolean;
}

export function ScopeRow({ label, settingKey, isDisabled }: ScopeRowProps): ReactElement {
  const { haptics } = useServices();
  const store = useAppStore();
  const isEnabled = useSetting(settingKey) && !isDisabled;

  function toggleScope(): void {
    haptics.playHaptic('tick');
    updateSettings(store, { [settingKey]: !isEnabled });
  }

  return (
    <View style={styles.row}>
      <ControlText aria-hidden variant="callout" color={isDisabled ? 'textDisabled' : 'text'}>
        {label}
      </ControlText>
      <Toggle label={label} value={isEnabled} isDisabled={isDisabled} onChange={toggleScope} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
  },
});
