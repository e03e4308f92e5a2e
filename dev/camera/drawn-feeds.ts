import type { Detection, NormalizedRect } from '@capture-engine/contract';

import { createCenteredRect, type Feed, type FeedPainter } from './feed';
import {
  combineScenes,
  detectSubjects,
  emptyScene,
  movingObjectScene,
  oneWalkerScene,
  type Scene,
  twoCrossingScene,
  twoStandingScene,
} from '../../test/fakes/scenes';
import { drawBall } from '../drawing/draw-ball';
import { drawLandscape } from '../drawing/draw-landscape';
import { drawPresenter, drawStudio, getPresenterDetections } from '../drawing/draw-presenter';
import { drawWalker } from '../drawing/draw-walker';
import { type Context, createContext, SCENE_HEIGHT, SCENE_WIDTH } from '../drawing/shapes';
import { createTone } from '../media/audio';

/** Software encoding keeps up with real time at this size. */
const LONG_EDGE_PIXELS = 1280;
const TONE_FREQUENCY_HZ = 200;

interface Drawing {
  /** The width that an upright phone sees, in scene units. */
  portraitWidth: number;
  drawBackground: (context: Context) => void;
  drawForeground: (context: Context, tMs: number) => void;
  getDetections: (tMs: number) => Detection[];
}

function applyViewport(context: Context, { x, y, width, height }: NormalizedRect): void {
  context.scale(
    context.canvas.width / (width * SCENE_WIDTH),
    context.canvas.height / (height * SCENE_HEIGHT),
  );
  context.translate(-x * SCENE_WIDTH, -y * SCENE_HEIGHT);
}

function createDrawingPainter(drawing: Drawing): FeedPainter {
  let background: { key: string; canvas: OffscreenCanvas } | undefined;
  return {
    paintFrame(context, viewport, tMs) {
      const { width, height } = context.canvas;
      const key = JSON.stringify([width, height, viewport]);
      if (background?.key !== key) {
        const backgroundContext = createContext(width, height);
        applyViewport(backgroundContext, viewport);
        drawing.drawBackground(backgroundContext);
        background = { key, canvas: backgroundContext.canvas };
      }
      context.drawImage(background.canvas, 0, 0);
      applyViewport(context, viewport);
      drawing.drawForeground(context, tMs);
      context.resetTransform();
    },
  };
}

function createDrawnFeed(drawing: Drawing): Feed {
  return {
    durationMs: Infinity,
    audio: createTone(TONE_FREQUENCY_HZ),
    getDetections: drawing.getDetections,
    createPainter: () => createDrawingPainter(drawing),
    getFrameSize({ width, height }) {
      const scale = LONG_EDGE_PIXELS / Math.max(width, height);
      return { width: Math.round(width * scale), height: Math.round(height * scale) };
    },
    getViewport(view) {
      const width =
        (view.width < view.height ? drawing.portraitWidth : SCENE_WIDTH) / view.magnification;
      return createCenteredRect(
        width / SCENE_WIDTH,
        (width * view.height) / view.width / SCENE_HEIGHT,
      );
    },
  };
}

function createSceneFeed(scene: Scene): Feed {
  return createDrawnFeed({
    portraitWidth: 1100,
    getDetections: (tMs) => detectSubjects(scene(tMs)),
    drawBackground: drawLandscape,
    drawForeground(context, tMs) {
      const nextSubjects = scene(tMs + 1);
      for (const [index, subject] of scene(tMs).entries()) {
        const velocityX = ((nextSubjects[index] ?? subject).box.x - subject.box.x) * 1000;
        if (subject.kind === 'person') drawWalker(context, subject, velocityX);
        else drawBall(context, subject);
      }
    },
  });
}

export const SCENE_FEEDS = {
  twoCrossing: createSceneFeed(combineScenes(twoCrossingScene, movingObjectScene)),
  oneWalker: createSceneFeed(oneWalkerScene),
  twoStanding: createSceneFeed(twoStandingScene),
  movingObject: createSceneFeed(movingObjectScene),
  empty: createSceneFeed(emptyScene),
};

export const PRESENTER_FEED = createDrawnFeed({
  portraitWidth: 720,
  getDetections: getPresenterDetections,
  drawBackground: drawStudio,
  drawForeground: drawPresenter,
});
