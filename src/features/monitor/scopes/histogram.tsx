import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';

import { useCameraState } from '@/features/camera/use-camera-state';
import { useWorkflows } from '@/features/root/workflows-context';
import { Scrim } from '@/ui/scrim';
import { colors, radii, spacing } from '@/ui/theme';
import { useStoreSharedValue } from '@/ui/use-store-shared-value';

import { buildHistogramPath } from './build-histogram-path';

const PLOT_SIZE = { width: 112, height: 36 };
const QUARTER_LINE_XS = [0.25, 0.5, 0.75].map((fraction) => fraction * PLOT_SIZE.width);

const AnimatedPath = Animated.createAnimatedComponent(Path);

function HistogramPlot(): ReactElement {
  const path = useStoreSharedValue(useWorkflows().monitor.state, ({ values }) =>
    buildHistogramPath(values?.histogram ?? [], PLOT_SIZE),
  );
  const pathProps = useAnimatedProps(() => ({ d: path.get() }));

  return (
    <Scrim style={styles.frame}>
      <View accessible role="img" aria-label="Brightness histogram">
        <Svg {...PLOT_SIZE}>
          {QUARTER_LINE_XS.map((x) => (
            <Line key={x} x1={x} x2={x} y1={0} y2={PLOT_SIZE.height} stroke={colors.highlight} />
          ))}
          <AnimatedPath animatedProps={pathProps} fill={colors.text} fillOpacity={0.85} />
        </Svg>
      </View>
    </Scrim>
  );
}

export function Histogram(): ReactElement | null {
  return useCameraState(({ controls }) => controls.isHistogramEnabled) ? <HistogramPlot /> : null;
}

const styles = StyleSheet.create({
  frame: { padding: spacing.sm, borderRadius: radii.small, pointerEvents: 'none' },
});
