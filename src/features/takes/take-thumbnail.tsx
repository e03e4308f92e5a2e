import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Take } from '@/domain/take/take';
import { useServices } from '@/services/services-context';

interface TakeThumbnailProps {
  take: Take;
  blurRadius?: number;
}

/** Fills its parent, once the take has a thumbnail. */
export function TakeThumbnail({ take, blurRadius }: TakeThumbnailProps): ReactElement | null {
  const { files, StillImage } = useServices();
  if (take.thumbnailPath === null) return null;
  return (
    <StillImage
      uri={files.getUri(take.thumbnailPath)}
      blurRadius={blurRadius}
      style={StyleSheet.absoluteFill}
    />
  );
}
