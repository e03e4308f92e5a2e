import Check from 'lucide-react-native/icons/check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Script } from '@/domain/script-text/script';
import { useTeleprompterState } from '@/features/teleprompter/use-teleprompter-state';
import { useIsPro } from '@/store/entitlement';
import { useActiveScriptId } from '@/store/scripts';
import { ControlText } from '@/ui/control-text';
import { Icon } from '@/ui/icon';
import { ProBadge } from '@/ui/pro-badge';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface ShowScriptButtonProps {
  script: Script;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ShowScriptButton({ script, onPress, style }: ShowScriptButtonProps): ReactElement {
  const isPro = useIsPro();
  const isTeleprompterEnabled = useTeleprompterState(({ isEnabled }) => isEnabled);
  const isShown = useActiveScriptId() === script.id && isTeleprompterEnabled;
  const color = isShown ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={`Use ${script.title} on the camera`}
      aria-selected={isShown}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Icon icon={isShown ? Check : ScrollText} size={16} color={color} />
      <ControlText variant="chip" color={color}>
        {isShown ? 'In use' : 'Use'}
      </ControlText>
      {!isPro && <ProBadge />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.lg },
});
