import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { Icon, type IconComponent } from '@/ui/icon';
import { spacing } from '@/ui/theme';
import { useIsTextLarge } from '@/ui/use-is-text-large';

import type { RowLabelProps } from './row-label';
import { SettingsRow } from './settings-row';

interface LinkRowProps extends RowLabelProps {
  valueLabel?: string;
  icon?: IconComponent;
  onPress: () => void;
}

export function LinkRow({
  valueLabel,
  note,
  icon = ChevronRight,
  ...rowProps
}: LinkRowProps): ReactElement {
  // Large text leaves no room beside the title, so the value moves under it.
  const isValueInline = !useIsTextLarge();

  return (
    <SettingsRow
      {...rowProps}
      aria-valuetext={valueLabel}
      note={isValueInline ? note : [valueLabel, note].filter(Boolean).join('\n')}
      accessory={
        <View style={styles.accessory}>
          {isValueInline && (
            <AppText
              color={rowProps.isDisabled ? 'textDisabled' : 'textSecondary'}
              numberOfLines={1}
              style={styles.value}
            >
              {valueLabel}
            </AppText>
          )}
          <Icon icon={icon} size={18} color="textDisabled" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  accessory: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1 },
});
