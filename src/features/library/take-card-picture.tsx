import Film from 'lucide-react-native/icons/film';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { computeCropWidth, computeCropX } from '@/domain/crop/crop-geometry';
import type { Take } from '@/domain/take/take';
import { formatDuration } from '@/domain/text/format-duration';
import { TakeThumbnail } from '@/features/takes/take-thumbnail';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { colors, radii, spacing } from '@/ui/theme';

function CropOutline({ take }: { take: Take }): ReactElement | null {
  if (take.thumbnailCropCenterX === null) return null;
  const cropWidth = computeCropWidth(take);
  const cropX = computeCropX(take.thumbnailCropCenterX, cropWidth);
  return (
    <View style={[styles.cropOutline, { left: `${100 * cropX}%`, width: `${100 * cropWidth}%` }]} />
  );
}

export function TakeCardPicture({
  take,
  children,
}: {
  take: Take;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.picture}>
      {take.thumbnailPath === null && <Icon icon={Film} size={24} color="textDisabled" />}
      <TakeThumbnail take={take} />
      {take.verticalStatus === 'blocked' ? (
        <View style={[styles.badge, styles.lockBadge]}>
          <Icon icon={Lock} size={13} />
        </View>
      ) : (
        <CropOutline take={take} />
      )}
      {take.durationSec > 0 && (
        <View style={[styles.badge, styles.durationBadge]}>
          <ControlText variant="monoSmall">{formatDuration(take.durationSec * 1000)}</ControlText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  cropOutline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderWidth: 1.5,
    borderRadius: radii.badge,
    borderColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    bottom: spacing.sm,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
  lockBadge: { left: spacing.sm },
  durationBadge: { right: spacing.sm },
});
