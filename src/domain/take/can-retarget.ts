import type { Take } from './take';
import { getVerticalPolicy } from './vertical-policy';

/** Retarget needs the detections of a vertical video that was requested and is not blocked. */
export function canRetarget(take: Take): boolean {
  const hasVertical = take.verticalStatus !== 'none' && take.verticalStatus !== 'blocked';
  const isAnalyzed = take.isOriginalReady && take.areDetectionsComplete;
  return hasVertical && isAnalyzed && getVerticalPolicy(take) !== 'never';
}
