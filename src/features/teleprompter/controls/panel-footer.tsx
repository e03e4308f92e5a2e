import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/ui/theme';

import { PanelButton } from './panel-button';
import { ReadyControls } from './ready-controls';
import { RunControls } from './run-controls';
import { FOOTER_HEIGHT } from '../panel-metrics';
import { useTeleprompterState } from '../use-teleprompter-state';

const MIN_REGULAR_WIDTH = 296;

interface PanelFooterProps {
  width: number;
  areOptionsOpen: boolean;
  onToggleOptions: () => void;
}

/** Scrolls sideways only when large system text makes the controls wider than the panel. */
export function PanelFooter({
  width,
  areOptionsOpen,
  onToggleOptions,
}: PanelFooterProps): ReactElement {
  const isReady = useTeleprompterState(({ phase }) => phase === 'ready');

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.footer}
    >
      {isReady ? <ReadyControls isCompact={width < MIN_REGULAR_WIDTH} /> : <RunControls />}
      <PanelButton
        label="Teleprompter options"
        content={SlidersHorizontal}
        isExpanded={areOptionsOpen}
        onPress={onToggleOptions}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexGrow: 1,
    height: FOOTER_HEIGHT,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
