import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Take } from '@/domain/take/take';
import type { TargetSegment } from '@/domain/tracking/target-segment';
import { ScrubArea } from '@/features/playback/scrub-area';
import type { Playback } from '@/features/playback/use-playback';
import { usePlayedFraction } from '@/features/playback/use-played-fraction';
import { IconButton } from '@/ui/icon-button';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';

import { Filmstrip } from './filmstrip';
import { TargetBar } from './target-bar';

const PLAYHEAD_WIDTH = 6;

interface RetargetTimelineProps {
  take: Take;
  segments: TargetSegment[];
  playback: Playback;
}

export function RetargetTimeline({
  take,
  segments,
  playback,
}: RetargetTimelineProps): ReactElement {
  const durationMs = take.durationSec * 1000;
  const isPaused = useStore(playback.state, (state) => state.isPaused);
  const playedFraction = usePlayedFraction(playback, durationMs);
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${100 * (playedFraction.get() - 1)}%` as const }],
  }));

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPaused ? Play : Pause}
        label={isPaused ? 'Play' : 'Pause'}
        onPress={playback.togglePause}
      />
      <View style={styles.tracks}>
        <ScrubArea playback={playback} durationMs={durationMs} style={styles.scrubArea}>
          <Filmstrip take={take} />
        </ScrubArea>
        <TargetBar segments={segments} durationMs={durationMs} />
        <Animated.View style={[styles.playheadTrack, playheadStyle]}>
          <View style={styles.playhead} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tracks: { flex: 1 },
  scrubArea: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  playheadTrack: {
    position: 'absolute',
    top: -spacing.xs,
    right: 0,
    bottom: -spacing.xs,
    left: 0,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  playhead: {
    flex: 1,
    width: PLAYHEAD_WIDTH,
    marginRight: -PLAYHEAD_WIDTH / 2,
    borderWidth: 1.5,
    borderRadius: radii.full,
    borderColor: colors.background,
    backgroundColor: colors.text,
  },
});
