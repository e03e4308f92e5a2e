import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect } from 'react';
import {
  type AccessibilityActionEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ParsedScript } from '@/domain/script-text/parse-script';
import { useWorkflows } from '@/features/root/workflows-context';
import { useSetting } from '@/store/settings';
import { getStepDirection, STEP_ACTIONS } from '@/ui/step-actions';
import { colors, radii } from '@/ui/theme';

import { ScriptBlock } from './script-block';
import { useScriptGesture } from './use-script-gesture';
import { useScrollPosition } from './use-scroll-position';
import { useTextLayout } from './use-text-layout';
import { getLineHeight } from '../panel-metrics';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, ...STEP_ACTIONS];

interface ScrollingScriptProps {
  /** Its text must not change while mounted, as measurements are kept by character offset. */
  script: ParsedScript;
  /** From the top of this view to the middle of the line being read. */
  readingLineY: number;
  style: StyleProp<ViewStyle>;
}

export function ScrollingScript({
  script,
  readingLineY,
  style,
}: ScrollingScriptProps): ReactElement {
  const { teleprompter } = useWorkflows();
  const fontSize = useSetting('teleprompterFontSize');
  const lineHeight = getLineHeight(fontSize);
  const layout = useTextLayout(script, lineHeight);
  const wordPosition = useScrollPosition(script.timeline, layout.lineStarts);
  const gesture = useScriptGesture(wordPosition, layout.lineStarts);
  const currentBlock = script.blocks[layout.currentIndex];

  // Closing the overlay during a drag ends that drag.
  useEffect(() => () => teleprompter.setDragging(false), [teleprompter]);

  /** A screen reader reads the current block, and steps to the next or previous one. */
  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    if (event.nativeEvent.actionName === 'activate') {
      teleprompter.togglePlayback();
      return;
    }
    const indexChange = getStepDirection(event);
    const block = script.blocks[layout.currentIndex + indexChange];
    if (block) teleprompter.seekTo(block.start);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Script text"
        aria-valuetext={script.text.slice(currentBlock?.start, currentBlock?.end)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.viewport, style]}
      >
        <View style={[styles.blocks, { top: readingLineY - lineHeight / 2 }]}>
          {layout.blocks.map((block) => (
            <ScriptBlock
              key={block.start}
              script={script}
              block={block}
              y={layout.yByBlockStart.get(block.start)}
              lineStarts={layout.lineStarts}
              wordPosition={wordPosition}
              textStyle={{ fontSize, lineHeight }}
              onMeasure={layout.updateMeasurement}
            />
          ))}
        </View>
        <LinearGradient
          colors={[colors.teleprompterBar, colors.teleprompterBarTransparent]}
          style={styles.topFade}
        />
        <LinearGradient
          colors={[colors.teleprompterBarTransparent, colors.teleprompterBar]}
          style={styles.bottomFade}
        />
        <View
          testID="reading-line"
          style={[styles.readingMark, { top: readingLineY - fontSize / 2, height: fontSize }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', backgroundColor: colors.teleprompterTextArea },
  blocks: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  topFade: { position: 'absolute', left: 0, right: 0, top: 0, height: 28 },
  bottomFade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 28 },
  readingMark: {
    position: 'absolute',
    left: 0,
    width: 4,
    borderTopRightRadius: radii.badge,
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.accent,
  },
});
