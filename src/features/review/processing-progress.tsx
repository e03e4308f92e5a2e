import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Take } from '@/domain/take/take';
import { useWorkflows } from '@/features/root/workflows-context';
import { useTakeProgressPercent } from '@/features/takes/use-take-progress-percent';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress-bar';
import { spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const POWER_LIMIT_LABELS = { low_battery: 'Charge to continue', critical_heat: 'Cooling down' };

export function ProcessingProgress({ take }: { take: Take }): ReactElement {
  const { processing } = useWorkflows();
  const percent = useTakeProgressPercent(take.id);
  const powerLimit = useStore(processing.state, (state) => state.powerLimit);
  const isMakingVertical = take.verticalStatus === 'processing';
  const activityLabel = isMakingVertical ? 'Making vertical' : 'Finishing take';
  const label = powerLimit ? POWER_LIMIT_LABELS[powerLimit] : activityLabel;

  return (
    <View style={styles.row}>
      <ControlText variant="caption" color={powerLimit ? 'warning' : 'textSecondary'}>
        {label}
      </ControlText>
      <ProgressBar label={label} progress={percent / 100} style={styles.bar} />
      <ControlText variant="monoSmall">{percent}%</ControlText>
      {isMakingVertical && (
        <Touchable
          aria-label="Cancel vertical"
          onPress={() => void processing.cancelVertical(take.id)}
          style={styles.cancelButton}
        >
          <Icon icon={X} size={16} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  bar: { flex: 1, marginHorizontal: spacing.sm },
  cancelButton: { alignItems: 'center', justifyContent: 'center', marginRight: -spacing.lg },
});
