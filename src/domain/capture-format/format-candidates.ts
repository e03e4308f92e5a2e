import type { CameraCapabilities, Lens, VideoFormat } from '@capture-engine/contract';

import type { LensFormat } from './capture-format';
import { classifyResolution } from './classify-resolution';
import { findCompatibleFormat, type StreamOptions } from './find-compatible-format';
import { isProResCodec } from './is-prores-codec';
import { MODES } from '../modes/modes';
import type { CaptureMode, Resolution } from '../take/take';

/** One combination of options that the phone reports for a mode, whatever the tier. */
export interface FormatCandidate extends LensFormat, StreamOptions {
  resolution: Resolution;
  secondary: LensFormat | null;
}

function listStreamOptions(mode: CaptureMode, videoFormat: VideoFormat): StreamOptions[] {
  const definition = MODES[mode];
  const frameRates = videoFormat.frameRates.filter((fps) => definition.frameRates.includes(fps));
  const codecs = videoFormat.codecs.filter(
    (codec) => definition.supportsProFormats || !isProResCodec(codec),
  );
  const colorProfiles = videoFormat.colorProfiles.filter((colorProfile) =>
    definition.colorProfiles.includes(colorProfile),
  );

  const options: StreamOptions[] = [];
  for (const codec of codecs) {
    for (const colorProfile of colorProfiles) {
      // Phones encode H.264 with 8 bits only.
      if (codec === 'h264' && colorProfile !== 'sdr') continue;
      for (const fps of frameRates) {
        for (const stabilization of videoFormat.stabilizations) {
          options.push({ fps, codec, colorProfile, stabilization, isMultiCamera: false });
        }
      }
    }
  }
  return options;
}

function canStreamTogether(capabilities: CameraCapabilities, lensIds: string[]): boolean {
  return capabilities.multiCameraLensPairs.some(
    (pair) => lensIds.includes(pair.backLensId) && lensIds.includes(pair.frontLensId),
  );
}

/** Returns `candidate` paired with each compatible lens on the other side of the phone. */
function listPairedCandidates(
  candidate: FormatCandidate,
  capabilities: CameraCapabilities,
): FormatCandidate[] {
  const { lens, videoFormat, isMultiCamera } = candidate;
  return capabilities.lenses
    .filter(({ position }) => position !== lens.position)
    .filter(({ id }) => !isMultiCamera || canStreamTogether(capabilities, [lens.id, id]))
    .flatMap((otherLens) => findCompatibleFormat(otherLens, videoFormat, candidate) ?? [])
    .map((secondary) => ({ ...candidate, secondary }));
}

function expandLensFormat(
  mode: CaptureMode,
  capabilities: CameraCapabilities,
  { lens, videoFormat }: LensFormat,
): FormatCandidate[] {
  const { pipeline, supportsProFormats, vertical, cameraPositions } = MODES[mode];
  if (!cameraPositions.includes(lens.position)) return [];
  const resolution = classifyResolution(videoFormat);
  if (!resolution || (resolution === 'full_sensor' && !supportsProFormats)) return [];
  if (vertical === 'automatic' && !videoFormat.supportsFrameAnalysis) return [];

  const candidates = listStreamOptions(mode, videoFormat).map((options): FormatCandidate => ({
    ...options,
    lens,
    videoFormat,
    resolution,
    secondary: null,
  }));
  if (pipeline !== 'dual' && pipeline !== 'vlog') return candidates;

  const simultaneous = videoFormat.supportsMultiCamera
    ? candidates.map((candidate) => ({ ...candidate, isMultiCamera: true }))
    : [];
  const alternating = pipeline === 'vlog' ? candidates : [];
  return [...simultaneous, ...alternating].flatMap((candidate) =>
    listPairedCandidates(candidate, capabilities),
  );
}

/** Returns the lenses that can capture in `mode`. */
export function listModeLenses(mode: CaptureMode, capabilities: CameraCapabilities): Lens[] {
  const isCinematic = MODES[mode].pipeline === 'cinematic';
  return (isCinematic ? capabilities.cinematicLenses : capabilities.lenses).filter((lens) =>
    lens.videoFormats.some(
      (videoFormat) => expandLensFormat(mode, capabilities, { lens, videoFormat }).length > 0,
    ),
  );
}

/** Returns every combination that the phone can capture in `mode`, on any lens. */
export function listFormatCandidates(
  mode: CaptureMode,
  capabilities: CameraCapabilities,
): FormatCandidate[] {
  return listModeLenses(mode, capabilities).flatMap((lens) =>
    lens.videoFormats.flatMap((videoFormat) =>
      expandLensFormat(mode, capabilities, { lens, videoFormat }),
    ),
  );
}
