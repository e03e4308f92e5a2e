import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { Scrim } from '@/ui/scrim';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { ScrubArea } from './scrub-area';
import type { Playback } from './use-playback';
import { usePlaybackTimeLabel } from './use-playback-time-label';
import { usePlayedFraction } from './use-played-fraction';

interface PlaybackBarProps {
  playback: Playback;
  durationMs: number;
  style?: StyleProp<ViewStyle>;
}

export function PlaybackBar({ playback, durationMs, style }: PlaybackBarProps): ReactElement {
  const isPaused = useStore(playback.state, (state) => state.isPaused);
  const timeLabel = usePlaybackTimeLabel(playback);
  const playedFraction = usePlayedFraction(playback, durationMs);
  const playedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: playedFraction.get() }] }));

  return (
    <Scrim style={[styles.bar, style]}>
      <Touchable
        aria-label={isPaused ? 'Play' : 'Pause'}
        onPress={playback.togglePause}
        style={styles.button}
      >
        <Icon icon={isPaused ? Play : Pause} size={18} />
      </Touchable>
      <ScrubArea playback={playback} durationMs={durationMs} style={styles.scrubArea}>
        <View style={styles.track}>
          <Animated.View style={[styles.played, playedStyle]} />
        </View>
      </ScrubArea>
      <ControlText variant="monoSmall" style={styles.time}>
        {timeLabel}
      </ControlText>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.full },
  button: { alignItems: 'center', justifyContent: 'center' },
  scrubArea: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.textDisabled,
  },
  played: { flex: 1, transformOrigin: 'left', backgroundColor: colors.text },
  time: { paddingHorizontal: spacing.md },
});
