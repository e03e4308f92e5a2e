import type { ReactElement } from 'react';

import { CROP_ASPECT_RATIO } from '@/domain/crop/crop-geometry';
import type { Take, TakeVersion } from '@/domain/take/take';
import { type Playback, usePlayback } from '@/features/playback/use-playback';
import { DriveAbsentMessage } from '@/features/takes/drive-absent-message';
import { useIsLandscape } from '@/ui/use-is-landscape';
import { useIsTextLarge } from '@/ui/use-is-text-large';

import { MessageFrame } from './message-frame';
import type { ReviewStage } from './review-stage';
import { StageMessage } from './stage-message';
import { TakePlayer } from './take-player';
import { useCropPath } from './use-crop-path';

interface ReviewPictureProps {
  take: Take;
  version: TakeVersion;
  stage: ReviewStage;
}

function VerticalPreview({ take, playback }: { take: Take; playback: Playback }): ReactElement {
  const cropPath = useCropPath(take.id);
  if (!cropPath) return <MessageFrame take={take} aspectRatio={CROP_ASPECT_RATIO} />;
  return (
    <TakePlayer
      take={take}
      version="original"
      aspectRatio={CROP_ASPECT_RATIO}
      cropPath={cropPath}
      playback={playback}
    />
  );
}

export function ReviewPicture({ take, version, stage }: ReviewPictureProps): ReactElement {
  // One playback serves both versions, so that switching between them keeps the position.
  const playback = usePlayback();
  const isLandscape = useIsLandscape();
  const isTextLarge = useIsTextLarge();
  const aspectRatio = version === 'vertical' ? CROP_ASPECT_RATIO : take.width / take.height;
  const isFrameLandscape = aspectRatio > 1;
  // Text does not fit a frame whose orientation differs from the screen's.
  const messageAspectRatio = isFrameLandscape === isLandscape && !isTextLarge ? aspectRatio : null;

  switch (stage) {
    case 'ready':
      return (
        <TakePlayer take={take} version={version} aspectRatio={aspectRatio} playback={playback} />
      );
    case 'preview':
      return <VerticalPreview take={take} playback={playback} />;
    case 'preparing':
      return <MessageFrame take={take} aspectRatio={aspectRatio} />;
    case 'drive_absent':
      return (
        <MessageFrame take={take} aspectRatio={messageAspectRatio}>
          <DriveAbsentMessage />
        </MessageFrame>
      );
    default:
      return (
        <MessageFrame take={take} aspectRatio={messageAspectRatio}>
          <StageMessage stage={stage} take={take} />
        </MessageFrame>
      );
  }
}
