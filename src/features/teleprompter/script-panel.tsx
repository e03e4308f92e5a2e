import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { Scrim } from '@/ui/scrim';
import { colors } from '@/ui/theme';

import { FallbackNotice } from './controls/fallback-notice';
import { OptionSliders } from './controls/option-sliders';
import { PanelFooter } from './controls/panel-footer';
import { TitleBar } from './controls/title-bar';
import { FOOTER_HEIGHT, MIN_FULL_COLUMN_HEIGHT } from './panel-metrics';
import { ScrollingScript } from './text/scrolling-script';
import { useReadingLineY } from './use-reading-line-y';
import { useTeleprompterState } from './use-teleprompter-state';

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
  const isShortened = isLandscape && height < MIN_FULL_COLUMN_HEIGHT;
  const readingLineY = useReadingLineY();
  const script = useTeleprompterState((state) => state.script);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  // The options close when a take starts or ends, as they reduce the space for the text and timer.
  const isTake = useTeleprompterState((state) => state.isTake);
  const [wasTake, setWasTake] = useState(isTake);
  if (isTake !== wasTake) {
    setWasTake(isTake);
    setAreOptionsOpen(false);
  }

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
        readingLineY={readingLineY}
        style={isLandscape ? styles.fill : { height: height - FOOTER_HEIGHT }}
      />
      {/* Reversed in landscape, so that the footer stays where it is in both orientations. */}
      <View style={[styles.bar, isLandscape && styles.reversed, isShortened && styles.hidden]}>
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
  bar: { backgroundColor: colors.teleprompterBar },
  hidden: { display: 'none' },
  reversed: { flexDirection: 'column-reverse' },
});
