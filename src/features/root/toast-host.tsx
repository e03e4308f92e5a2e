import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { spacing } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';
import type { Notice } from '@/workflows/notices/notices';

import { Toast } from './toast';
import { useWorkflows } from './workflows-context';

const DEFAULT_DURATION_MS = 4000;
const IMPORTANT_DURATION_MS = 7000;
const BACKLOG_DURATION_MS = 3000;

/** Clears the header and the control under it. In landscape a toast fits between the buttons. */
const TOP_OFFSETS = { portrait: 112, landscape: spacing.sm };
/** Clears the timer, which shows that the take continues despite a warning. */
const RECORDING_TOP_OFFSETS = { portrait: 136, landscape: 100 };

export type ToastPosition = 'top' | 'bottom';

function getDurationMs({ tone, action }: Notice, hasBacklog: boolean): number {
  if (hasBacklog) return BACKLOG_DURATION_MS;
  return tone === 'warning' || action ? IMPORTANT_DURATION_MS : DEFAULT_DURATION_MS;
}

/** Shows the queued notices one at a time. */
export function ToastHost({ position }: { position: ToastPosition }): ReactElement | null {
  const { notices, recorder } = useWorkflows();
  const notice = useStore(notices.state, ({ queue }) => queue[0]);
  const hasBacklog = useStore(notices.state, ({ queue }) => queue.length > 1);
  const insets = useSafeAreaInsets();
  const isRecording = useStore(recorder.state, ({ phase }) => phase === 'recording');
  const topOffsets = isRecording ? RECORDING_TOP_OFFSETS : TOP_OFFSETS;
  const topOffset = topOffsets[useIsLandscape() ? 'landscape' : 'portrait'];

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(
      () => notices.dismissNotice(notice.id),
      getDurationMs(notice, hasBacklog),
    );
    return () => clearTimeout(timer);
  }, [hasBacklog, notice, notices]);

  if (!notice) return null;

  const edgeOffset =
    position === 'top' ? { top: insets.top + topOffset } : { bottom: insets.bottom + spacing.md };
  return (
    <View style={[styles.host, edgeOffset]}>
      <Toast key={notice.id} notice={notice} onDismiss={() => notices.dismissNotice(notice.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
