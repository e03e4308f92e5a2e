import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MODES } from '@/domain/modes/modes';
import { useCameraLayout } from '@/features/camera/layout/use-camera-layout';
import { useCameraMode } from '@/features/camera/use-camera-mode';
import { useWorkflows } from '@/features/root/workflows-context';
import { Button } from '@/ui/button';
import { StateMessage } from '@/ui/state-message';
import { colors, spacing } from '@/ui/theme';

/** Covers the viewfinder in Reaction until a video is chosen. */
export function ReactionPrompt(): ReactElement | null {
  const { reactionClips } = useWorkflows();
  const { clip, isLoading } = useStore(reactionClips.state);
  const isReaction = MODES[useCameraMode()].output === 'reaction';
  const { preview, centeredContent } = useCameraLayout().regions;
  // Keeps the message beside the teleprompter's column.
  const bounds = { marginLeft: centeredContent.left - preview.left, width: centeredContent.width };

  if (!isReaction || clip) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <StateMessage
        icon={Clapperboard}
        title="React to a video"
        text="It plays behind you while you record."
        textColor="textOnScrim"
        style={bounds}
      >
        <Button
          label="Choose video"
          size="compact"
          isLoading={isLoading}
          onPress={() => void reactionClips.chooseClip()}
          style={styles.button}
        />
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.backdrop },
  button: { paddingHorizontal: spacing.xl },
});
