import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useWorkflows } from '@/features/root/workflows-context';
import { useServices } from '@/services/services-context';
import { Banner } from '@/ui/banner';
import { radii, spacing } from '@/ui/theme';
import { useAnnouncement } from '@/ui/use-announcement';
import type { VoiceFallbackReason } from '@/workflows/teleprompter/teleprompter-state';

import { useTeleprompterState } from '../use-teleprompter-state';

const NOTICE_DURATION_MS = 10_000;

const MESSAGES: Record<VoiceFallbackReason, string> = {
  permission_denied: 'Speech access is off. Using Fixed pace.',
  microphone_denied: 'Microphone access is off. Using Fixed pace.',
  no_audio: 'Sound is off in this mode. Using Fixed pace.',
  unavailable: 'Voice isn’t available for this language on this phone. Using Fixed pace.',
  failed: 'Voice stopped working. Using Fixed pace.',
};

/** Part of the panel, because a toast would cover the lines that the user is reading. */
export function FallbackNotice(): ReactElement | null {
  const { system } = useServices();
  const { teleprompter } = useWorkflows();
  const reason = useTeleprompterState(({ fallbackReason }) => fallbackReason);
  const message = reason === null ? undefined : MESSAGES[reason];
  useAnnouncement(message);

  useEffect(() => {
    if (reason === null) return;
    const timeout = setTimeout(teleprompter.dismissFallbackNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [reason, teleprompter]);

  if (message === undefined) return null;

  const isDenied = reason === 'permission_denied' || reason === 'microphone_denied';
  const allowAction = { label: 'Allow', onPress: () => void system.openAppSettings() };
  return (
    <Banner
      icon={MicOff}
      message={message}
      action={isDenied ? allowAction : undefined}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.sm, marginBottom: spacing.sm, borderRadius: radii.small },
});
