import type { Resolution } from '@/domain/take/take';
import type { ColorProfile, Stabilization, VideoCodec } from '@capture-engine/contract';

import type { CaptureFormat } from './capture-format';
import type { FormatGroup } from './format-groups';

/** The parts of a video format that the user chooses. */
export interface FormatValues {
  fps: number;
  resolution: Resolution;
  colorProfile: ColorProfile;
  codec: VideoCodec;
  stabilization: Stabilization;
}

/** The value that the user has just selected, such as `{ fps: 60 }`. */
export type FormatChoice = Partial<FormatValues>;

export function getFormatValues({ resolution, configuration }: CaptureFormat): FormatValues {
  const { fps, colorProfile, codec, stabilization } = configuration;
  return { fps, resolution, colorProfile, codec, stabilization };
}

export function offersChoice(group: FormatGroup, choice: FormatChoice): boolean {
  const { fps, resolution, colorProfile, codec, stabilization } = choice;
  return (
    (!resolution || group.resolution === resolution) &&
    (!codec || group.codec === codec) &&
    (!fps || group.frameRates.includes(fps)) &&
    (!colorProfile || group.colorProfiles.includes(colorProfile)) &&
    (!stabilization || group.stabilizations.includes(stabilization))
  );
}

/** Returns the part of `groups` in which every combination includes `choice`. */
export function restrictToChoice(groups: FormatGroup[], choice: FormatChoice): FormatGroup[] {
  const { fps, colorProfile, stabilization } = choice;
  return groups
    .filter((group) => offersChoice(group, choice))
    .map((group) => ({
      ...group,
      frameRates: fps ? [fps] : group.frameRates,
      colorProfiles: colorProfile ? [colorProfile] : group.colorProfiles,
      stabilizations: stabilization ? [stabilization] : group.stabilizations,
    }));
}
