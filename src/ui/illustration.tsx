import { type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from './theme';

const WIDTH = 330;
const HEIGHT = 242;
const WIDE_FRAME = { x: 0, y: 28, width: 330, height: 186, rx: 18 };
const VERTICAL_FRAME = { x: 146, y: 2, width: 134, height: 238, rx: 18 };

function Scene({ skyFill }: { skyFill: string }): ReactElement {
  return (
    <>
      <Rect width={WIDTH} height={HEIGHT} fill={skyFill} />
      <G fill="#FFFFFF" opacity={0.7}>
        <Circle cx={34} cy={52} r={1} />
        <Circle cx={108} cy={44} r={1.2} />
        <Circle cx={172} cy={30} r={1.1} />
        <Circle cx={226} cy={18} r={0.8} />
        <Circle cx={258} cy={42} r={1.2} />
        <Circle cx={306} cy={58} r={1} />
      </G>
      <Circle cx={92} cy={146} r={38} fill="#FFB27A" opacity={0.22} />
      <Circle cx={92} cy={146} r={24} fill="#FFC98F" />
      <Path
        d="M0 150 34 128 70 156 104 150 134 166 176 142 226 164 268 132 298 146 330 122V242H0Z"
        fill="#8A4568"
      />
      <Path d="M0 176C44 154 84 158 130 174S240 186 330 156V242H0Z" fill="#4A2A52" />
      <Path d="M0 200C80 182 190 184 330 198V242H0Z" fill="#2A1B3A" />
      <G fill="#0C0914">
        <Path d="M213 81c11 0 18 8 18 20s-8 22-18 22-18-10-18-22 7-20 18-20Z" />
        <Path d="M205 116h16v9c0 6 6 8 15 11 12 4 17 11 18 24l5 82h-92l5-82c1-13 6-20 18-24 9-3 15-5 15-11Z" />
      </G>
    </>
  );
}

interface IllustrationProps {
  /** In points. Without it, `style` sets the size and the drawing is centered inside. */
  width?: number;
  style?: StyleProp<ViewStyle>;
}

/** A lime vertical frame around a person in a wide picture. */
export function Illustration({ width, style }: IllustrationProps): ReactElement {
  const id = useId();
  const skyFill = `url(#${id}sky)`;

  return (
    <View
      aria-hidden
      style={[width !== undefined && { width, aspectRatio: WIDTH / HEIGHT }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor="#23265A" />
            <Stop offset={0.26} stopColor="#76416F" />
            <Stop offset={0.5} stopColor="#D2606C" />
            <Stop offset={0.7} stopColor="#FFAA72" />
          </LinearGradient>
          <ClipPath id={`${id}wide`}>
            <Rect {...WIDE_FRAME} />
          </ClipPath>
          <ClipPath id={`${id}vertical`}>
            <Rect {...VERTICAL_FRAME} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}wide)`}>
          <Scene skyFill={skyFill} />
          <Rect width={WIDTH} height={HEIGHT} fill="#140A24" opacity={0.4} />
        </G>
        <G clipPath={`url(#${id}vertical)`}>
          <Scene skyFill={skyFill} />
        </G>
        <Rect {...VERTICAL_FRAME} fill="none" stroke={colors.accent} strokeWidth={3} />
        <Circle cx={213} cy={102} r={32} fill="none" stroke={colors.accent} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}
