import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatDuration } from '@/domain/text/format-duration';
import { useWorkflows } from '@/features/root/workflows-context';

import { OptionBar } from './option-bar';
import { OptionButton } from './option-button';

export function ReactionOptions(): ReactElement | null {
  const { reactionClips } = useWorkflows();
  const { clip, isLoading } = useStore(reactionClips.state);

  if (!clip) return null;
  return (
    <OptionBar label="Video to react to">
      <OptionButton
        role="button"
        icon={Film}
        label={isLoading ? 'Opening…' : `${formatDuration(clip.durationMs)} · Change video`}
        accessibilityLabel="Change video"
        onPress={() => void reactionClips.chooseClip()}
      />
    </OptionBar>
  );
}
