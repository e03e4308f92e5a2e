import ScanFace from 'lucide-react-native/icons/scan-face';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { LiveTrackingFrame, LiveTrackingStatus } from '@/domain/tracking/live-tracker';
import { useWorkflows } from '@/features/root/workflows-context';
import { StatusPill } from '@/ui/status-pill';
import { useStoreSharedValue } from '@/ui/use-store-shared-value';

import { useIsTrackingActive } from './use-is-tracking-active';

const TARGET_LOST_MESSAGE = 'Target lost';
/** Longer than the tracker needs to confirm a person who is in view when the camera starts. */
const NOBODY_HINT_DELAY_MS = 1200;

const selectStatus = (frame: LiveTrackingFrame): LiveTrackingStatus => frame.status;

interface StatusFadeProps {
  status: LiveTrackingStatus;
  delayMs: number;
  children: ReactNode;
}

/** Shows `children` while the tracker has `status`, without a render. */
function StatusFade({ status, delayMs, children }: StatusFadeProps): ReactElement {
  const currentStatus = useStoreSharedValue(useWorkflows().liveTracking.state, selectStatus);
  const opacity = useDerivedValue(() =>
    currentStatus.get() === status ? withDelay(delayMs, withTiming(1), ReduceMotion.Never) : 0,
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    display: opacity.get() > 0 ? 'flex' : 'none',
  }));
  return (
    <Animated.View testID={`tracking-hint-${status}`} style={[styles.hint, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

/** Says why the crop rectangle follows no one. */
export function TrackingHint(): ReactElement | null {
  const { liveTracking } = useWorkflows();

  useEffect(
    () =>
      liveTracking.state.subscribe(({ status }, previous) => {
        if (status === 'lost' && previous.status !== 'lost') {
          AccessibilityInfo.announceForAccessibility(TARGET_LOST_MESSAGE);
        }
      }),
    [liveTracking],
  );

  if (!useIsTrackingActive()) return null;
  return (
    <>
      <StatusFade status="lost" delayMs={0}>
        <StatusPill
          icon={UserRoundX}
          markColor="warning"
          message={TARGET_LOST_MESSAGE}
          detail="Tap a ring or hold to choose again"
        />
      </StatusFade>
      <StatusFade status="searching" delayMs={NOBODY_HINT_DELAY_MS}>
        <StatusPill
          icon={ScanFace}
          message="No one in view"
          detail="Touch and hold to follow anything"
        />
      </StatusFade>
    </>
  );
}

const styles = StyleSheet.create({ hint: { pointerEvents: 'none' } });
