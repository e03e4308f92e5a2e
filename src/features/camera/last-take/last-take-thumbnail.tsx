import Film from 'lucide-react-native/icons/film';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Take } from '@/domain/take/take';
import { TakeThumbnail } from '@/features/takes/take-thumbnail';
import { useTakeProgressPercent } from '@/features/takes/use-take-progress-percent';
import { Icon } from '@/ui/icon';
import { colors, radii } from '@/ui/theme';

import { ProgressOutline } from './progress-outline';
import { useEnteringStyle } from './use-entering-style';
import { LAST_TAKE_BUTTON_SIZE } from '../layout/layout-metrics';

function WarningBadge({ take }: { take: Take }): ReactElement | null {
  const hasFailed = take.status === 'failed' || take.verticalStatus === 'failed';
  if (!hasFailed && take.verticalStatus !== 'blocked') return null;
  return (
    <View style={[styles.centered, styles.badge]}>
      <Icon icon={hasFailed ? TriangleAlert : Lock} size={12} color="background" />
    </View>
  );
}

export function LastTakeThumbnail({ take }: { take: Take }): ReactElement {
  const percent = useTakeProgressPercent(take.id);
  const enteringStyle = useEnteringStyle(take.thumbnailPath !== null);

  return (
    <View style={styles.thumbnail}>
      <View style={[StyleSheet.absoluteFill, styles.frame, styles.centered]}>
        <Icon icon={Film} color="textSecondary" />
      </View>
      {take.thumbnailPath !== null && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.frame, enteringStyle]}>
          <TakeThumbnail take={take} />
        </Animated.View>
      )}
      {take.status === 'processing' && (
        <ProgressOutline
          size={LAST_TAKE_BUTTON_SIZE}
          cornerRadius={radii.overlay}
          progress={percent / 100}
        />
      )}
      <WarningBadge take={take} />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: LAST_TAKE_BUTTON_SIZE, height: LAST_TAKE_BUTTON_SIZE },
  centered: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    overflow: 'hidden',
    borderRadius: radii.overlay,
    borderWidth: 2,
    borderColor: colors.textDisabled,
    backgroundColor: colors.surfaceRaised,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 24,
    height: 24,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.warning,
  },
});
