import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScript } from '@/store/scripts';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { RemainingTime } from './remaining-time';
import { RestartButton } from './restart-button';
import { HEADER_HEIGHT, TEXT_MARGIN } from '../panel-metrics';
import { useTeleprompterState } from '../use-teleprompter-state';

interface TitleBarProps {
  scriptId: string;
  onOpenScripts: () => void;
}

export function TitleBar({ scriptId, onOpenScripts }: TitleBarProps): ReactElement {
  const title = useScript(scriptId)?.title ?? '';
  const isTake = useTeleprompterState((state) => state.isTake);
  const isLandscape = useIsLandscape();
  // The footer of the landscape column has no room for this button.
  const hasRestartButton = useTeleprompterState(
    ({ phase, charOffset }) => isLandscape && phase === 'ready' && charOffset > 0,
  );

  return (
    <View style={[styles.bar, hasRestartButton && styles.barWithButton]}>
      <Touchable
        aria-label={`Change script, ${title}`}
        disabled={isTake}
        onPress={() => onOpenScripts()}
        style={styles.link}
      >
        <ControlText variant="chip" color="textOnScrim" numberOfLines={1} style={styles.title}>
          {title}
        </ControlText>
        {!isTake && <Icon icon={ChevronRight} size={14} color="textOnScrim" />}
      </Touchable>
      <RemainingTime />
      {hasRestartButton && <RestartButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: TEXT_MARGIN,
  },
  barWithButton: { paddingRight: spacing.sm },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
