import { useStore } from 'zustand';

import { MODES } from '@/domain/modes/modes';
import { useCameraMode } from '@/features/camera/use-camera-mode';
import { useWorkflows } from '@/features/root/workflows-context';
import type { ReactionClip } from '@/workflows/modes/reaction-clips';

/** Returns null outside Reaction, and until a video is chosen. */
export function useReactionClip(): ReactionClip | null {
  const clip = useStore(useWorkflows().reactionClips.state, (state) => state.clip);
  return MODES[useCameraMode()].output === 'reaction' ? clip : null;
}
