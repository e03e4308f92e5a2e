import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from './app-text';
import { Button } from './button';
import { spacing } from './theme';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Portal>
      <Dialog visible={isVisible} onDismiss={onCancel} style={styles.dialog}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <AppText accessibilityRole="header" variant="subtitle">
            {title}
          </AppText>
          <AppText variant="callout" color="textSecondary">
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.actions}>
          <Button
            label="Cancel"
            variant="secondary"
            size="compact"
            onPress={onCancel}
            style={styles.action}
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            size="compact"
            onPress={onConfirm}
            style={styles.action}
          />
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: 320, maxHeight: '90%', alignSelf: 'center' },
  texts: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.xl },
  action: { flexGrow: 1 },
});
