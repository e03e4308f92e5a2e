import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/text/format-duration';
import type { TargetSegment } from '@/domain/tracking/target-segment';
import { colors, radii } from '@/ui/theme';

const TARGET_COLORS = [colors.accent, colors.text, colors.warning, colors.textSecondary];

interface TargetBarProps {
  segments: TargetSegment[];
  durationMs: number;
}

/** Who is followed when: one color for each target, and a gap where the crop is centered. */
export function TargetBar({ segments, durationMs }: TargetBarProps): ReactElement {
  const runs = segments.flatMap(({ target, startMs, endMs }) =>
    target ? { key: `${target.kind}-${target.id}`, kind: target.kind, startMs, endMs } : [],
  );
  // The last target comes first, so that the newest choice has the accent color.
  const targetKeys = [...new Set(runs.map(({ key }) => key).reverse())];

  return (
    <View style={styles.bar}>
      {runs.map(({ key, kind, startMs, endMs }) => (
        <View
          key={startMs}
          accessible
          aria-label={`Follows ${kind === 'person' ? 'a person' : 'an object'} from ${formatDuration(startMs)} to ${formatDuration(endMs)}`}
          style={[
            styles.run,
            {
              left: `${(100 * startMs) / durationMs}%`,
              width: `${(100 * (endMs - startMs)) / durationMs}%`,
              backgroundColor: TARGET_COLORS[targetKeys.indexOf(key) % TARGET_COLORS.length],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.outline },
  run: { position: 'absolute', top: 0, bottom: 0, borderRadius: radii.full },
});
