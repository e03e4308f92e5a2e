import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from './app-text';
import { Button } from './button';
import { spacing } from './theme';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. It is visible for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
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
            variant="danger"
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
