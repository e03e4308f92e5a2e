import { detectInView } from './camera/feed';
import type { FeedPlayer } from './camera/feed-player';
import { startVideoWriter } from './camera/start-video-writer';
import { createViewPainter } from './camera/view-painter';
import { createContext } from './drawing/shapes';
import { createThumbnail, cropPhoto, encodeImage } from './media/images';
import { loadDetector, saveDetections } from './media/known-detections';
import { openVideo } from './media/open-video';
import { renderVideo } from './media/render-video';
import type { FakeDisk } from '../test/fakes/fake-disk';
import type { CameraView, EncodedImage, MediaBackend } from '../test/fakes/media/media-backend';

async function capturePhoto(feedPlayer: FeedPlayer, view: CameraView): Promise<EncodedImage> {
  const feed = feedPlayer.getFeed(view.position);
  const tMs = feedPlayer.getTimeMs();
  const { width, height } = feed.getFrameSize(view);
  const context = createContext(width, height);
  const painter = createViewPainter();
  await painter.paintView(context, feed, view, tMs);
  await painter.close();
  const image = encodeImage(context.canvas);
  await saveDetections(image.bytes, [{ tMs: 0, detections: detectInView(feed, view, tMs) }]);
  return image;
}

/** Gives the fake camera and media processor real frames and real files. */
export function createMediaBackend(feedPlayer: FeedPlayer, disk: FakeDisk): MediaBackend {
  return {
    detectLiveFrame: (view) =>
      detectInView(feedPlayer.getFeed(view.position), view, feedPlayer.getTimeMs()),
    startVideoWriter: (options) => startVideoWriter(feedPlayer, options),
    capturePhoto: (view) => capturePhoto(feedPlayer, view),
    inspectVideo: async (bytes) => (await openVideo(bytes)).info,
    createDetector: loadDetector,
    renderVideo: (plan, job) => renderVideo(plan, job, disk),
    cropPhoto,
    createThumbnail,
  };
}
