import type { CaptureMode } from '@/domain/take/take';
import type { Lens, PhotoCapabilities } from '@capture-engine/contract';

import type { CaptureRequest } from './capture-request';
import { type FormatGroup, listFormatGroups, listModeLenses } from './format-groups';
import { type FormatChoice, offersChoice } from './format-values';
import { restrictToRequest, restrictToSharperOpenGate } from './group-restrictions';

/** What rules an option out. The tier is never the reason, because a purchase removes it. */
export type UnavailableReason = 'phone' | 'mode' | 'lens' | 'not_sharper' | 'destination';

/** Returns null when some combination of the other options can record `choice`. */
export type FindUnavailableReason = (choice: FormatChoice) => UnavailableReason | null;

/** Prepares the reasons for all video options on `lens`, the lens that `request` resolves to. */
export function createReasonFinder(request: CaptureRequest, lens: Lens): FindUnavailableReason {
  const { capabilities } = request;
  const listModeGroups = (mode: CaptureMode): FormatGroup[] =>
    listModeLenses(mode, capabilities).flatMap((modeLens) =>
      listFormatGroups(mode, capabilities, modeLens),
    );

  const modeGroups = listModeGroups(request.mode);
  const lensGroups = modeGroups.filter((group) => group.lens.id === lens.id);
  // Each scope lies within the previous one, so the first that lacks a choice is its true reason.
  const scopes: { reason: UnavailableReason; groups: FormatGroup[] }[] = [
    { reason: 'phone', groups: [...modeGroups, ...listModeGroups('video')] },
    { reason: 'mode', groups: modeGroups },
    { reason: 'lens', groups: lensGroups },
    { reason: 'not_sharper', groups: restrictToSharperOpenGate(lensGroups, request) },
    { reason: 'destination', groups: restrictToRequest(lensGroups, { ...request, isPro: true }) },
  ];

  return (choice) =>
    scopes.find(({ groups }) => !groups.some((group) => offersChoice(group, choice)))?.reason ??
    null;
}

export function findPhotoUnavailableReason(
  { capabilities }: CaptureRequest,
  lens: Lens,
  isSupported: (photo: PhotoCapabilities) => boolean,
): UnavailableReason | null {
  if (isSupported(lens.photo)) return null;
  return capabilities.lenses.some(({ photo }) => isSupported(photo)) ? 'lens' : 'phone';
}
