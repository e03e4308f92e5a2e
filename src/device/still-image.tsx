import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { StillImageProps } from '@/services/media-views';

export function StillImage({ uri, blurRadius, style }: StillImageProps): ReactElement {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      // A disk cache would keep a picture of a deleted take.
      cachePolicy="memory"
      contentFit="cover"
      blurRadius={blurRadius}
      style={style}
    />
  );
}
