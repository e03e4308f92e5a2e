import { MODES } from '@/domain/modes/modes';
import type { CaptureMode, Resolution } from '@/domain/take/take';
import type {
  CameraCapabilities,
  ColorProfile,
  Lens,
  Stabilization,
  VideoCodec,
} from '@capture-engine/contract';

import type { LensFormat } from './capture-format';
import { classifyResolution } from './classify-resolution';
import { isProResCodec } from './is-prores-codec';

/**
 * One sensor mode in one codec. The values of its three lists work in any combination, so each is
 * chosen on its own and the thousands of combinations are never listed.
 */
export interface FormatGroup extends LensFormat {
  resolution: Resolution;
  codec: VideoCodec;
  secondary: LensFormat | null;
  isMultiCamera: boolean;
  frameRates: number[];
  colorProfiles: ColorProfile[];
  stabilizations: Stabilization[];
}

function intersectLists<Value>(first: Value[], second: readonly NoInfer<Value>[]): Value[] {
  return first.filter((value) => second.includes(value));
}

/** `stabilizations` is never empty, because it always includes `off`. */
export function hasCombinations({ frameRates, colorProfiles }: FormatGroup): boolean {
  return frameRates.length > 0 && colorProfiles.length > 0;
}

function listSingleCameraGroups(
  mode: CaptureMode,
  { lens, videoFormat }: LensFormat,
): FormatGroup[] {
  const definition = MODES[mode];
  const resolution = classifyResolution(videoFormat);
  if (!resolution || (resolution === 'full_sensor' && !definition.supportsProFormats)) return [];
  if (definition.vertical === 'automatic' && !videoFormat.supportsFrameAnalysis) return [];

  const frameRates = intersectLists(videoFormat.frameRates, definition.frameRates);
  const colorProfiles = intersectLists(videoFormat.colorProfiles, definition.colorProfiles);
  return videoFormat.codecs
    .filter((codec) => definition.supportsProFormats || !isProResCodec(codec))
    .map((codec) => ({
      lens,
      videoFormat,
      resolution,
      codec,
      secondary: null,
      isMultiCamera: false,
      frameRates,
      // Phones encode H.264 with 8 bits only.
      colorProfiles: codec === 'h264' ? intersectLists(colorProfiles, ['sdr']) : colorProfiles,
      stabilizations: videoFormat.stabilizations,
    }))
    .filter(hasCombinations);
}

function canStreamTogether(capabilities: CameraCapabilities, sources: LensFormat[]): boolean {
  const lensIds = sources.map(({ lens }) => lens.id);
  return (
    sources.every(({ videoFormat }) => videoFormat.supportsMultiCamera) &&
    capabilities.multiCameraLensPairs.some(
      (pair) => lensIds.includes(pair.backLensId) && lensIds.includes(pair.frontLensId),
    )
  );
}

/** Returns the formats with the size and codec of `group` on the other side of the phone. */
function listOppositeFormats(capabilities: CameraCapabilities, group: FormatGroup): LensFormat[] {
  const { width, height } = group.videoFormat;
  return capabilities.lenses
    .filter(({ position }) => position !== group.lens.position)
    .flatMap((lens) =>
      lens.videoFormats
        .filter((format) => format.width === width && format.height === height)
        .filter(({ codecs }) => codecs.includes(group.codec))
        .map((videoFormat) => ({ lens, videoFormat })),
    );
}

function pairGroup(group: FormatGroup, secondary: LensFormat, isMultiCamera: boolean): FormatGroup {
  const { frameRates, colorProfiles, stabilizations } = secondary.videoFormat;
  return {
    ...group,
    secondary,
    isMultiCamera,
    frameRates: intersectLists(group.frameRates, frameRates),
    colorProfiles: intersectLists(group.colorProfiles, colorProfiles),
    stabilizations: intersectLists(group.stabilizations, stabilizations),
  };
}

function expandLensFormat(
  mode: CaptureMode,
  capabilities: CameraCapabilities,
  primary: LensFormat,
): FormatGroup[] {
  const { pipeline } = MODES[mode];
  const groups = listSingleCameraGroups(mode, primary);
  if (pipeline !== 'dual' && pipeline !== 'vlog') return groups;

  const pairedGroups: FormatGroup[] = [];
  for (const group of groups) {
    for (const secondary of listOppositeFormats(capabilities, group)) {
      if (canStreamTogether(capabilities, [primary, secondary])) {
        pairedGroups.push(pairGroup(group, secondary, true));
      }
      // Vlog can also alternate between two cameras that never stream together.
      if (pipeline === 'vlog') pairedGroups.push(pairGroup(group, secondary, false));
    }
  }
  return pairedGroups.filter(hasCombinations);
}

/** Returns the lenses that can capture in `mode`. */
export function listModeLenses(mode: CaptureMode, capabilities: CameraCapabilities): Lens[] {
  const { pipeline, cameraPositions } = MODES[mode];
  return (pipeline === 'cinematic' ? capabilities.cinematicLenses : capabilities.lenses)
    .filter(({ position }) => cameraPositions.includes(position))
    .filter((lens) =>
      lens.videoFormats.some(
        (videoFormat) => expandLensFormat(mode, capabilities, { lens, videoFormat }).length > 0,
      ),
    );
}

/** Returns everything that `lens` can capture in `mode`, whatever the tier. */
export function listFormatGroups(
  mode: CaptureMode,
  capabilities: CameraCapabilities,
  lens: Lens,
): FormatGroup[] {
  return lens.videoFormats.flatMap((videoFormat) =>
    expandLensFormat(mode, capabilities, { lens, videoFormat }),
  );
}
