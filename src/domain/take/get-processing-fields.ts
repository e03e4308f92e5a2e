import type { Take } from './take';
import { getVerticalPolicy } from './vertical-policy';

/** Returns the changes that start or restart a take's processing, with the vertical that is due. */
export function getProcessingFields(take: Take): Partial<Take> {
  const isFirstVerticalDue = !take.isOriginalReady && getVerticalPolicy(take) === 'automatic';
  const isVerticalDue = isFirstVerticalDue || take.verticalStatus === 'failed';
  return {
    status: 'processing',
    verticalStatus: isVerticalDue ? 'processing' : take.verticalStatus,
    isWaitingForDrive: false,
    crashCount: 0,
    errorMessage: null,
  };
}
