import type { Feed, FeedPainter } from './feed';
import type { CameraView } from '../../test/fakes/media/media-backend';
import type { Context } from '../drawing/shapes';

interface ViewPainter {
  /** Calls must not overlap. */
  paintView(context: Context, feed: Feed, view: CameraView, tMs: number): Promise<void>;
  close(): Promise<void>;
}

/** Paints successive frames, and keeps the decoder or cached background of the latest feed. */
export function createViewPainter(): ViewPainter {
  let current: { feed: Feed; painter: FeedPainter } | undefined;

  async function closePainter(): Promise<void> {
    await current?.painter.close?.();
  }

  return {
    close: closePainter,
    async paintView(context, feed, view, tMs) {
      if (current?.feed !== feed) {
        await closePainter();
        current = { feed, painter: feed.createPainter() };
      }
      await current.painter.paintFrame(context, feed.getViewport(view), tMs);
    },
  };
}
