import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/ui/button';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { radii, spacing } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import type { Notice } from '@/workflows/notices/notices';

interface ToastProps {
  notice: Notice;
  onDismiss: () => void;
}

export function Toast({ notice, onDismiss }: ToastProps): ReactElement {
  const { tone, message, action } = notice;
  const isMotionReduced = useReducedMotion();
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      duration={Infinity}
      elevation={0}
      onDismiss={onDismiss}
      // Paper follows Reduce Motion only under its default theme.
      theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        {tone === 'success' && <Icon icon={CircleCheck} color="accent" />}
        {tone === 'warning' && <Icon icon={TriangleAlert} color="warning" />}
        <ControlText variant="callout" style={styles.message}>
          {message}
        </ControlText>
        {action && (
          <Button
            label={action.label}
            variant="link"
            size="compact"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          />
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // ToastHost positions the toast, so Paper's own position and safe-area padding are reset.
  wrapper: { position: 'relative', maxWidth: 408, paddingBottom: 0, paddingHorizontal: 0 },
  toast: { margin: 0, borderRadius: radii.overlay },
  content: { marginVertical: 0 },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.lg },
});
