import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Notice } from '@/workflows/notices/notices';

import { Toast } from './toast';
import { type ToastPosition, useToastBounds } from './use-toast-bounds';
import { useWorkflows } from './workflows-context';

const DEFAULT_DURATION_MS = 4000;
const IMPORTANT_DURATION_MS = 7000;
const BACKLOG_DURATION_MS = 3000;

function getDurationMs({ tone, action }: Notice, hasBacklog: boolean): number {
  if (hasBacklog) return BACKLOG_DURATION_MS;
  return tone === 'warning' || action ? IMPORTANT_DURATION_MS : DEFAULT_DURATION_MS;
}

/** Shows the queued notices one at a time. */
export function ToastHost({ position }: { position: ToastPosition }): ReactElement | null {
  const { notices } = useWorkflows();
  const notice = useStore(notices.state, ({ queue }) => queue[0]);
  const hasBacklog = useStore(notices.state, ({ queue }) => queue.length > 1);
  const bounds = useToastBounds(position);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(
      () => notices.dismissNotice(notice.id),
      getDurationMs(notice, hasBacklog),
    );
    return () => clearTimeout(timer);
  }, [hasBacklog, notice, notices]);

  if (!notice) return null;

  return (
    <View style={[styles.host, bounds]}>
      <Toast key={notice.id} notice={notice} onDismiss={() => notices.dismissNotice(notice.id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
});
