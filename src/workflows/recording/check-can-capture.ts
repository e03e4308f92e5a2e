import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { MODES } from '@/domain/modes/modes';
import type { NoticeContent } from '@/workflows/notices/notices';
import { isStorageNearlyFull } from '@/workflows/storage/storage-monitor';

import type { RecorderDependencies } from './recorder-dependencies';

const POWER_LIMIT_MESSAGES = {
  low_battery: 'Battery is almost empty. Plug in to record.',
  critical_heat: 'The phone is too hot to record. Let it cool down.',
};

function findBlockingCondition(
  { storageMonitor, processing, settingsEditor }: RecorderDependencies,
  format: CaptureFormat,
): Omit<NoticeContent, 'tone'> | null {
  const storageState = storageMonitor.state.getState();
  if (!storageState.isConnected) {
    // The editor says what else changes, such as a ProRes format that needs the drive.
    const selectPhone = (): void => settingsEditor.applyChanges({ destination: 'internal' }, null);
    return {
      message: 'Not recording: the drive isn’t connected',
      action: { label: 'Use phone', onPress: selectPhone },
    };
  }
  if (isStorageNearlyFull(storageState)) return { message: 'Storage nearly full' };

  // The camera module would stop such a recording at its first frames.
  const { powerLimit } = processing.state.getState();
  const isVideo = MODES[format.mode].output !== 'photo';
  return powerLimit && isVideo ? { message: POWER_LIMIT_MESSAGES[powerLimit] } : null;
}

/** Returns whether a capture in `format` can start, and shows the reason when it cannot. */
export function checkCanCapture(
  dependencies: RecorderDependencies,
  format: CaptureFormat,
): boolean {
  dependencies.notices.dismissTopic('capture');
  const condition = findBlockingCondition(dependencies, format);
  if (!condition) return true;
  dependencies.notices.showNotice({ ...condition, tone: 'warning', topic: 'capture' });
  dependencies.services.haptics.playHaptic('warning');
  return false;
}
