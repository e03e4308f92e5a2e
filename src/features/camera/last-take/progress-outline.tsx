import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/ui/theme';

const STROKE_WIDTH = 2.5;
/** Shows that work has started before any progress is reported. */
const MIN_VISIBLE_PROGRESS = 0.06;

interface ProgressOutlineProps {
  size: number;
  cornerRadius: number;
  /** 0 to 1. */
  progress: number;
}

/** Draws `progress` clockwise along the edge of a rounded square parent. */
export function ProgressOutline({
  size,
  cornerRadius,
  progress,
}: ProgressOutlineProps): ReactElement {
  const inset = STROKE_WIDTH / 2;
  const side = size - STROKE_WIDTH;
  const radius = cornerRadius - inset;
  const perimeter = 4 * (side - 2 * radius) + 2 * Math.PI * radius;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-inset} ${-inset} ${size} ${size}`}
      style={StyleSheet.absoluteFill}
    >
      <Rect
        width={side}
        height={side}
        rx={radius}
        fill="none"
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[perimeter * Math.max(progress, MIN_VISIBLE_PROGRESS), perimeter]}
      />
    </Svg>
  );
}
