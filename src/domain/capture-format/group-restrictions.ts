import type { CameraCapabilities } from '@capture-engine/contract';

import { type CaptureRequest, getPreferredResolution } from './capture-request';
import { NOMINAL_HEIGHTS } from './classify-resolution';
import { type FormatGroup, hasCombinations } from './format-groups';
import { isProResCodec } from './is-prores-codec';

function restrictToFreeTier(groups: FormatGroup[]): FormatGroup[] {
  return groups
    .filter(({ codec, resolution }) => !isProResCodec(codec) && resolution !== 'full_sensor')
    .map((group) => ({
      ...group,
      colorProfiles: group.colorProfiles.filter((colorProfile) => colorProfile !== 'log'),
    }))
    .filter(hasCombinations);
}

function restrictToInternalStorage(
  groups: FormatGroup[],
  { maxInternalProResPixelRate }: CameraCapabilities,
): FormatGroup[] {
  return groups
    .map((group) => {
      if (!isProResCodec(group.codec)) return group;
      const { width, height } = group.videoFormat;
      const frameRates = group.frameRates.filter(
        (fps) => width * height * fps <= maxInternalProResPixelRate,
      );
      return { ...group, frameRates };
    })
    .filter(hasCombinations);
}

/** Removes each 4:3 format that is no taller than the preferred 16:9 one, and so no sharper. */
export function restrictToSharperOpenGate(
  groups: FormatGroup[],
  request: CaptureRequest,
): FormatGroup[] {
  const preferredHeight = NOMINAL_HEIGHTS[getPreferredResolution(request)];
  return groups.filter(
    ({ resolution, videoFormat }) =>
      resolution !== 'full_sensor' || videoFormat.height > preferredHeight,
  );
}

/** Returns the part of `groups` that the tier and the destination of `request` allow. */
export function restrictToRequest(groups: FormatGroup[], request: CaptureRequest): FormatGroup[] {
  const tierGroups = request.isPro
    ? restrictToSharperOpenGate(groups, request)
    : restrictToFreeTier(groups);
  return request.settings.destination === 'external'
    ? tierGroups
    : restrictToInternalStorage(tierGroups, request.capabilities);
}
