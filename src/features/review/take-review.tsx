import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Take, TakeVersion } from '@/domain/take/take';
import { getVerticalPolicy } from '@/domain/take/vertical-policy';
import { PhotosDeniedBanner } from '@/features/onboarding/photos-denied-banner';
import { useTakeUri } from '@/features/takes/use-take-uri';
import { useIsPro } from '@/store/entitlement';
import { useIsFreeFollowAvailable } from '@/store/follow-quota';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';
import { spacing } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { PrimaryAction } from './primary-action';
import { ProcessingProgress } from './processing-progress';
import { ReviewPicture } from './review-picture';
import { getReviewStage } from './review-stage';
import { SecondaryActions } from './secondary-actions';

const VERSION_OPTIONS: SegmentOption<TakeVersion>[] = [
  { value: 'original', label: 'Horizontal', icon: RectangleHorizontal },
  { value: 'vertical', label: 'Vertical', icon: RectangleVertical },
];

interface TakeReviewProps {
  take: Take;
  onRetarget: () => void;
  onDeleted: () => void;
}

function getInitialVersion({ mode, verticalStatus }: Take): TakeVersion {
  if (mode === 'photo') return 'original';
  return mode === 'imported' || verticalStatus !== 'none' ? 'vertical' : 'original';
}

/** The picture of a take with its controls: under it in portrait, and beside it in landscape. */
export function TakeReview({ take, onRetarget, onDeleted }: TakeReviewProps): ReactElement {
  const hasVertical = take.verticalStatus !== 'none';
  const [version, setVersion] = useState(getInitialVersion(take));
  const isLandscape = useIsLandscape();
  const isPro = useIsPro();
  const isFreeFollowAvailable = useIsFreeFollowAvailable();
  const originalFile = useTakeUri(take, 'original');
  const stage = getReviewStage(take, version, {
    isDriveAbsent: originalFile.status === 'drive_absent',
    isFollowAvailable: isPro || isFreeFollowAvailable,
  });

  const versionControl = (hasVertical || getVerticalPolicy(take) !== 'never') && (
    <SegmentedControl
      label="Version"
      options={VERSION_OPTIONS}
      value={version}
      onChange={setVersion}
    />
  );

  return (
    <View style={[styles.layout, isLandscape && styles.landscapeLayout]}>
      {!isLandscape && versionControl}
      <View style={styles.picture}>
        <PhotosDeniedBanner />
        <ReviewPicture take={take} version={version} stage={stage} />
      </View>
      <View style={isLandscape && styles.sidePanel}>
        {isLandscape && versionControl}
        <View style={styles.actions}>
          {take.status === 'processing' && <ProcessingProgress take={take} />}
          <PrimaryAction take={take} version={version} stage={stage} />
          <SecondaryActions
            take={take}
            version={version}
            stage={stage}
            onRetarget={onRetarget}
            onDeleted={onDeleted}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  landscapeLayout: { flexDirection: 'row', gap: spacing.xl, paddingBottom: spacing.md },
  picture: { flex: 1, gap: spacing.sm },
  sidePanel: { width: 272, justifyContent: 'center', gap: spacing.md },
  actions: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
