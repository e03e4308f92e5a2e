import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Scrim } from '@/ui/scrim';

import { FallbackNotice } from './controls/fallback-notice';
import { OptionSliders } from './controls/option-sliders';
import { PanelFooter } from './controls/panel-footer';
import { TitleBar } from './controls/title-bar';
import { BAR_COLOR, FOOTER_HEIGHT, HEADER_HEIGHT } from './panel-style';
import { ScrollingScript } from './text/scrolling-script';
import { useTeleprompterState } from './use-teleprompter-state';
import { useCameraLayout } from '../camera/layout/use-camera-layout';

/** As near to the lens as leaves the previous line visible. */
const PORTRAIT_READING_LINE_Y = 52;

interface ScriptPanelProps {
  scriptId: string;
  onOpenScripts: () => void;
}

/**
 * In landscape, a column whose reading line is at the height of the lens. In portrait, a band under
 * the lens. Options and notices never move the reading line: they shorten the column's text, and
 * extend the band downward.
 */
export function ScriptPanel({ scriptId, onOpenScripts }: ScriptPanelProps): ReactElement {
  const { isLandscape, regions } = useCameraLayout();
  const { left, top, width, height } = regions.teleprompter;
  const lensY = useSafeAreaFrame().height / 2;
  const script = useTeleprompterState((state) => state.script);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  const titleBar = <TitleBar scriptId={scriptId} onOpenScripts={onOpenScripts} />;
  return (
    <Scrim
      testID="teleprompter"
      style={[styles.panel, { left, top, width }, isLandscape && { height }]}
    >
      {isLandscape && <View style={styles.bar}>{titleBar}</View>}
      <ScrollingScript
        key={script.text}
        script={script}
        readingLineY={isLandscape ? lensY - top - HEADER_HEIGHT : PORTRAIT_READING_LINE_Y}
        style={isLandscape ? styles.fill : { height: height - FOOTER_HEIGHT }}
      />
      {/* Reversed in landscape, so that the footer stays where it is in both orientations. */}
      <View style={[styles.bar, isLandscape && styles.reversed]}>
        <PanelFooter
          width={width}
          areOptionsOpen={areOptionsOpen}
          onToggleOptions={() => setAreOptionsOpen(!areOptionsOpen)}
        />
        <FallbackNotice />
        {areOptionsOpen && <OptionSliders />}
        {areOptionsOpen && !isLandscape && titleBar}
      </View>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', overflow: 'hidden' },
  fill: { flex: 1 },
  bar: { backgroundColor: BAR_COLOR },
  reversed: { flexDirection: 'column-reverse' },
});
