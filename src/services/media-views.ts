import type { Ref } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

export interface VideoPlayerHandle {
  seekTo(tMs: number): void;
}

/** A looping player with no controls. The picture fills the view and is cropped at its center. */
export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  isPlaying: boolean;
  /** Read when `uri` opens. */
  isMuted?: boolean;
  /** The position at which `uri` opens. */
  initialTimeMs?: number;
  style?: StyleProp<ViewStyle>;
  /** Called at about 30 Hz while playing. */
  onTimeUpdate?: (tMs: number) => void;
  onError?: () => void;
}

/** The picture fills the view and is cropped at its center. */
export interface StillImageProps {
  uri: string;
  /** In points. */
  blurRadius?: number;
  style?: StyleProp<ImageStyle>;
}
