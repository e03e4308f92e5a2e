import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextLayoutEvent, type TextStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { clampNumber } from '@/domain/clamp-number';
import type { ParsedScript } from '@/domain/script-text/parse-script';
import type { TextBlock } from '@/domain/script-text/split-blocks';
import { findRangeIndex } from '@/domain/script-text/text-range';
import { directionStyles } from '@/features/scripts/direction-styles';
import { AppText } from '@/ui/app-text';
import { colors, fonts } from '@/ui/theme';

import { convertCoordinate } from './line-coordinates';
import { splitSpans } from './split-spans';
import type { BlockMeasurement, LineStart } from './text-layout';
import { TEXT_MARGIN } from '../panel-metrics';
import { useTeleprompterState } from '../use-teleprompter-state';

/** Android ignores `writingDirection`, and takes the direction of the first strong character. */
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

interface ScriptBlockProps {
  script: ParsedScript;
  block: TextBlock;
  /** In the coordinates of `lineStarts`. The block is hidden until it is known. */
  y: number | undefined;
  lineStarts: LineStart[];
  wordPosition: SharedValue<number>;
  textStyle: TextStyle;
  onMeasure: (block: TextBlock, changes: BlockMeasurement) => void;
}

function getLineOffsets({ nativeEvent }: TextLayoutEvent, block: TextBlock): number[] {
  const lineOffsets: number[] = [];
  // The first line also contains the direction mark, which is not part of the script.
  let charOffset = block.start - 1;
  for (const line of nativeEvent.lines) {
    lineOffsets.push(Math.max(charOffset, block.start));
    charOffset += line.text.length;
  }
  return lineOffsets;
}

export function ScriptBlock(props: ScriptBlockProps): ReactElement {
  const { script, block, y, lineStarts, wordPosition, textStyle, onMeasure } = props;
  const { text, words, cues } = script;
  // The clamp keeps every block but the current one from rendering at each word.
  const wordIndex = useTeleprompterState(({ charOffset }) =>
    clampNumber(
      findRangeIndex(words, charOffset),
      findRangeIndex(words, block.start) - 1,
      findRangeIndex(words, block.end) + 1,
    ),
  );
  const currentWord = words[wordIndex] ?? { start: text.length, end: text.length };

  const scrollStyle = useAnimatedStyle(() => {
    const readingY = convertCoordinate(lineStarts, wordPosition.get(), 'wordPosition', 'y');
    return { opacity: y === undefined ? 0 : 1, transform: [{ translateY: (y ?? 0) - readingY }] };
  });

  return (
    <Animated.View
      testID="script-block"
      onLayout={({ nativeEvent }) => onMeasure(block, { height: nativeEvent.layout.height })}
      style={[styles.block, scrollStyle]}
    >
      <Text
        allowFontScaling={false}
        textBreakStrategy="simple"
        onTextLayout={(event) => onMeasure(block, { lineOffsets: getLineOffsets(event, block) })}
        style={[styles.text, textStyle, directionStyles[block.direction]]}
      >
        {DIRECTION_MARKS[block.direction]}
        {splitSpans(block, cues, currentWord).map(({ start, end, kind }) => (
          <Text key={start} testID={`${kind}-text`} style={spanStyles[kind]}>
            {text.slice(start, end)}
          </Text>
        ))}
      </Text>
      {block.end === text.length && (
        <AppText
          variant="chip"
          color="textOnScrim"
          allowFontScaling={false}
          style={[styles.endLabel, { lineHeight: textStyle.lineHeight }]}
        >
          End of script
        </AppText>
      )}
    </Animated.View>
  );
}

const spanStyles = StyleSheet.create({
  read: { color: colors.textSecondary },
  current: { color: colors.accent },
  upcoming: { color: colors.text },
  cue: { color: colors.warning },
});

const styles = StyleSheet.create({
  block: { position: 'absolute', top: 0, left: TEXT_MARGIN, right: TEXT_MARGIN },
  text: { fontFamily: fonts.semibold },
  endLabel: { position: 'absolute', top: '100%' },
});
