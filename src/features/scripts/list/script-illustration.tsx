import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/ui/theme';

/** Lines of text under a lens, with the current word on the reading line. */
export function ScriptIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={168} height={124} viewBox="0 0 168 124">
        <Rect transform="translate(60 0)" width={48} height={16} rx={8} fill={colors.outline} />
        <Circle cx={99} cy={8} r={3.5} fill={colors.accent} />
        <Rect
          transform="translate(0 24)"
          width={168}
          height={100}
          rx={14}
          fill={colors.surfaceRaised}
        />
        <Rect transform="translate(0 57)" width={3} height={16} rx={1.5} fill={colors.accent} />
        <G strokeWidth={8} strokeLinecap="round">
          <Path d="M22 46h26m14 0h40m14 0h22" stroke={colors.surfaceHighest} />
          <Path d="M22 65h38" stroke={colors.accent} />
          <Path d="M74 65h24m14 0h34M22 84h20m14 0h44m14 0h16" stroke={colors.text} />
          <Path d="M22 103h42m14 0h26" stroke={colors.textDisabled} />
        </G>
      </Svg>
    </View>
  );
}
