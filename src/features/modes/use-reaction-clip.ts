import { useStore } from 'zustand';

import { MODES } from '@/domain/modes/modes';
import type { ReactionClip } from '@/workflows/modes/reaction-clips';

import { useCameraMode } from '../camera/use-camera-mode';
import { useWorkflows } from '../root/workflows-context';

/** Returns null outside Reaction, and until a video is chosen. */
export function useReactionClip(): ReactionClip | null {
  const clip = useStore(useWorkflows().reactionClips.state, (state) => state.clip);
  return MODES[useCameraMode()].output === 'reaction' ? clip : null;
}
