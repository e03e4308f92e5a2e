import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { AppText } from '@/ui/app-text';
import { ControlText } from '@/ui/control-text';
import { IconButton } from '@/ui/icon-button';
import { colors, radii, spacing } from '@/ui/theme';

import { PickerOption } from './picker-option';
import type { RowOption } from './row-option';

export interface PickerProps<Value> {
  title: string;
  options: RowOption<Value>[];
  value: Value;
  footnote?: string;
  onChange: (value: Value) => void;
}

interface PickerDialogProps<Value> extends PickerProps<Value> {
  isVisible: boolean;
  onClose: () => void;
}

export function PickerDialog<Value>({
  isVisible,
  title,
  options,
  value,
  footnote,
  onChange,
  onClose,
}: PickerDialogProps<Value>): ReactElement {
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onClose}
        style={styles.modal}
        contentContainerStyle={styles.card}
      >
        <View style={styles.header}>
          <ControlText accessibilityRole="header" variant="subtitle">
            {title}
          </ControlText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <ScrollView accessibilityRole="radiogroup" alwaysBounceVertical={false}>
          {options.map((option) => (
            <PickerOption
              key={String(option.value)}
              option={option}
              isSelected={option.value === value}
              onSelect={() => onChange(option.value)}
              onClose={onClose}
            />
          ))}
          {footnote !== undefined && (
            <AppText variant="caption" color="textSecondary" style={styles.footnote}>
              {footnote}
            </AppText>
          )}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', padding: spacing.sm },
  card: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    alignSelf: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  footnote: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
