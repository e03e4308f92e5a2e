import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useWorkflows } from '@/features/root/workflows-context';
import { colors, spacing, textStyles } from '@/ui/theme';
import { useStoreSharedValue } from '@/ui/use-store-shared-value';

const SILENCE_DB = -160;
const UNLIT_OPACITY = 0.25;

/** The scale is finer near the top. Speech should peak in the last white segments. */
const SEGMENTS = [
  ...[-54, -46, -38, -32, -26, -21, -16, -12].map((minDb) => ({ minDb, color: colors.text })),
  ...[-9, -5].map((minDb) => ({ minDb, color: colors.warning })),
  { minDb: -1, color: colors.danger },
];

interface SegmentProps {
  levelDb: SharedValue<number>;
  minDb: number;
  color: string;
}

function Segment({ levelDb, minDb, color }: SegmentProps): ReactElement {
  const litStyle = useAnimatedStyle(() => ({
    opacity: levelDb.get() >= minDb ? 1 : UNLIT_OPACITY,
  }));
  return <Animated.View style={[styles.segment, { backgroundColor: color }, litStyle]} />;
}

function ChannelBar({ channelIndex }: { channelIndex: number }): ReactElement {
  // A mono input drives both bars.
  const levelDb = useStoreSharedValue(
    useWorkflows().monitor.state,
    ({ values }) => values?.audioLevelsDb[channelIndex] ?? values?.audioLevelsDb[0] ?? SILENCE_DB,
  );
  return (
    <View style={styles.bar}>
      {SEGMENTS.map((segment) => (
        <Segment key={segment.minDb} levelDb={levelDb} {...segment} />
      ))}
    </View>
  );
}

/** The peak level of the left and right channels, in dBFS. */
export function AudioMeter(): ReactElement {
  return (
    <View style={styles.meter}>
      <ChannelBar channelIndex={0} />
      <ChannelBar channelIndex={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    height: textStyles.monitorValue.lineHeight,
    maxWidth: 54,
    marginRight: spacing.xs,
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  bar: { flexDirection: 'row', gap: 1 },
  segment: { flex: 1, height: 5, borderRadius: 1 },
});
