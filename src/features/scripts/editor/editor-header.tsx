import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DEFAULT_SPEED_WPM, type Script } from '@/domain/script-text/script';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { spacing } from '@/ui/theme';
import { useIsLandscape } from '@/ui/use-is-landscape';

import { useIsKeyboardVisible } from './use-is-keyboard-visible';
import { ScriptLength } from '../script-length';

interface EditorHeaderProps {
  /** As last saved, so that a long script is not counted on every keystroke. */
  script: Script | null;
  onBack: () => void;
  onShow: () => void;
}

export function EditorHeader({ script, onBack, onShow }: EditorHeaderProps): ReactElement {
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { body, lastSpeedWpm } = script ?? { body: '', lastSpeedWpm: DEFAULT_SPEED_WPM };

  return (
    <View style={[styles.header, isLandscape && styles.landscapeHeader]}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <View style={styles.length}>
        <ScriptLength body={body} speedWpm={lastSpeedWpm} variant="mono" />
      </View>
      {isKeyboardVisible ? (
        <Button
          label="Done"
          variant="secondary"
          size="compact"
          onPress={() => Keyboard.dismiss()}
        />
      ) : (
        <Button
          label="Use"
          accessibilityLabel="Use on the camera"
          icon={ScrollText}
          size="compact"
          isDisabled={body === ''}
          onPress={onShow}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  landscapeHeader: { paddingTop: spacing.md },
  length: { flex: 1 },
});
