import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Take } from '@/domain/take/take';
import { FittedFrame } from '@/features/playback/fitted-frame';
import { TakeThumbnail } from '@/features/takes/take-thumbnail';
import { Spinner } from '@/ui/spinner';
import { colors } from '@/ui/theme';

const BLUR_RADIUS = 28;

interface MessageFrameProps {
  take: Take;
  /** Null fills the available space. */
  aspectRatio: number | null;
  /** Without a message, the frame shows a spinner. */
  children?: ReactNode;
}

/** Replaces a picture that cannot be shown, over the take's blurred thumbnail. */
export function MessageFrame({ take, aspectRatio, children }: MessageFrameProps): ReactElement {
  return (
    <FittedFrame aspectRatio={aspectRatio}>
      <TakeThumbnail take={take} blurRadius={BLUR_RADIUS} />
      <View style={styles.content}>{children ?? <Spinner label="Loading" />}</View>
    </FittedFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
});
