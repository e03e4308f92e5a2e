import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Take } from '@/domain/take/take';
import { formatTimeOfDay } from '@/domain/text/format-date';
import { formatSize } from '@/domain/text/format-size';
import { useWorkflows } from '@/features/root/workflows-context';
import { getModeLabel } from '@/features/takes/take-labels';
import { useTakeProgressPercent } from '@/features/takes/use-take-progress-percent';
import { useTakeUri } from '@/features/takes/use-take-uri';
import { AppText } from '@/ui/app-text';
import { ProgressBar } from '@/ui/progress-bar';
import { spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { SelectionMark } from './selection-mark';
import { type ChipStatus, StatusChip } from './status-chip';
import { TakeCardPicture } from './take-card-picture';

interface TakeCardProps {
  take: Take;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

export function TakeCard({ take, isSelected, onPress }: TakeCardProps): ReactElement {
  const { processing } = useWorkflows();
  const percent = useTakeProgressPercent(take.id);
  const isDriveAbsent = useTakeUri(take, 'original').status === 'drive_absent';
  const status: ChipStatus = isDriveAbsent || take.isWaitingForDrive ? 'drive_absent' : take.status;
  const title = `${getModeLabel(take)} · ${formatTimeOfDay(take.createdAt)}`;

  return (
    <>
      <Touchable
        accessibilityRole={isSelected === undefined ? 'button' : 'checkbox'}
        aria-label={title}
        aria-checked={isSelected}
        onPress={() => onPress()}
        style={styles.target}
      >
        <TakeCardPicture take={take}>
          {status === 'processing' && (
            <ProgressBar label="Processing" progress={percent / 100} style={styles.progressBar} />
          )}
          {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        </TakeCardPicture>
        <AppText variant="chip">{title}</AppText>
      </Touchable>
      <View style={styles.statusRow}>
        <StatusChip status={status} />
        {(status === 'processing' || status === 'ready') && (
          <AppText variant="monoSmall" color="textSecondary">
            {status === 'ready' ? formatSize(take.sizeBytes) : `${percent}%`}
          </AppText>
        )}
        {status === 'failed' && (
          <Touchable
            aria-label="Retry"
            onPress={() => void processing.retryTake(take.id)}
            style={styles.retryButton}
          >
            <AppText variant="chip" color="accent">
              Retry
            </AppText>
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  target: { gap: spacing.sm },
  progressBar: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  statusRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
  },
  retryButton: { alignItems: 'flex-end', justifyContent: 'center' },
});
