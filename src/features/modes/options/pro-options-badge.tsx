import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPro } from '@/store/entitlement';
import { ProBadge } from '@/ui/pro-badge';
import { spacing } from '@/ui/theme';

/** On the free tier, marks the options after it. Each of them also says so to screen readers. */
export function ProOptionsBadge(): ReactElement | null {
  if (useIsPro()) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <ProBadge />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { marginLeft: spacing.xs } });
