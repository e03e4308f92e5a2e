import { type ComponentProps, type ReactElement, use } from 'react';

import { IconButton } from '@/ui/icon-button';

import { IsOverPictureContext } from '../layout/camera-region';

/** An `IconButton` that is legible in its `CameraRegion`, which a small phone puts over the picture. */
export function CameraIconButton(
  props: Omit<ComponentProps<typeof IconButton>, 'variant'>,
): ReactElement {
  return <IconButton {...props} variant={use(IsOverPictureContext) ? 'overlay' : 'raised'} />;
}
