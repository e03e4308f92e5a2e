import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { AppText } from '@/ui/app-text';
import { Icon } from '@/ui/icon';
import { spacing } from '@/ui/theme';

import { LinkRow } from '../rows/link-row';
import { SettingsSection } from '../settings-section';

export function AboutSection(): ReactElement {
  const { system } = useServices();
  const { shareDiagnostics } = useWorkflows();

  return (
    <>
      <SettingsSection title="Support">
        <LinkRow
          title="Share diagnostics"
          note="Camera details only; no footage or scripts"
          icon={Share}
          onPress={() => void shareDiagnostics()}
        />
      </SettingsSection>
      <View style={styles.footer}>
        <Icon icon={ShieldCheck} color="accent" />
        <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
          {'Everything happens on your phone.\nNo account, no uploads, no trackers.'}
        </AppText>
        <AppText variant="monoSmall" color="textSecondary">
          Version {system.appVersion}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  privacyText: { textAlign: 'center' },
});
