import type { CameraPosition, Subscription } from '@capture-engine/contract';

import { PRESENTER_FEED } from './drawn-feeds';
import type { Feed } from './feed';

/** The feeds of both cameras and their common playback time. */
export interface FeedPlayer {
  getFeed(position: CameraPosition): Feed;
  setBackFeed(feed: Feed): void;
  getTimeMs(): number;
  /** Plays from the start, and holds the last frame instead of looping until it is removed. */
  startRecording(): Subscription;
}

export function createFeedPlayer(initialBackFeed: Feed): FeedPlayer {
  let backFeed = initialBackFeed;
  let startTimeMs = performance.now();
  let recordingCount = 0;

  return {
    getFeed: (position) => (position === 'back' ? backFeed : PRESENTER_FEED),
    setBackFeed(feed) {
      backFeed = feed;
      if (recordingCount === 0) startTimeMs = performance.now();
    },
    getTimeMs() {
      const elapsedMs = performance.now() - startTimeMs;
      return recordingCount > 0 ? elapsedMs : elapsedMs % backFeed.durationMs;
    },
    startRecording() {
      startTimeMs = performance.now();
      recordingCount += 1;
      return {
        remove() {
          recordingCount -= 1;
        },
      };
    },
  };
}
