import type { Page } from '@playwright/test';

import { getButton } from './app';
import { readVideo } from './read-video';

const SAMPLE_WIDTH = 640;
/** Above the difference that a second encoding causes. */
const MIN_CHANNEL_DIFFERENCE = 20;
/** Rows and columns with fewer changed pixels are encoding noise. */
const MIN_LINE_PIXEL_COUNT = 8;
/** The distance, along each axis, from a corner to the middle of its arc of radius 1. */
const ARC_OFFSET = 1 - Math.SQRT1_2;

/** Edges are fractions of the frame, and `cornerRadius` a fraction of the inset's shorter side. */
export interface InsetMeasurement {
  left: number;
  top: number;
  right: number;
  bottom: number;
  cornerRadius: number;
}

export async function measureShownInset(page: Page): Promise<InsetMeasurement> {
  const frame = (await page.getByTestId('viewfinder').boundingBox())!;
  const picture = getButton(page, 'Inset').locator('div:has(> canvas)');
  const { x, y, width, height } = (await picture.boundingBox())!;
  const radius = await picture.evaluate((view) => parseFloat(getComputedStyle(view).borderRadius));
  return {
    left: (x - frame.x) / frame.width,
    top: (y - frame.y) / frame.height,
    right: (x + width - frame.x) / frame.width,
    bottom: (y + height - frame.y) / frame.height,
    cornerRadius: radius / Math.min(width, height),
  };
}

function findSpan(pixelCounts: number[]): [number, number] {
  const isCovered = (count: number) => count >= MIN_LINE_PIXEL_COUNT;
  return [pixelCounts.findIndex(isCovered), pixelCounts.findLastIndex(isCovered) + 1];
}

/** Finds the inset as the area in which the rendered file differs from the main camera's file. */
export async function measureRenderedInset(
  page: Page,
  { renderedUri, sourceUri }: { renderedUri: string; sourceUri: string },
  tMs: number,
): Promise<InsetMeasurement> {
  const readPixels = async (uri: string) =>
    (await readVideo(page, uri, [tMs], SAMPLE_WIDTH)).frames[0]!.rgba;
  const rendered = await readPixels(renderedUri);
  const source = await readPixels(sourceUri);
  const columns = [...Array(SAMPLE_WIDTH).keys()];
  const rows = [...Array(rendered.length / 4 / SAMPLE_WIDTH).keys()];
  const isChanged = (x: number, y: number) =>
    [0, 1, 2]
      .map((channel) => 4 * (y * SAMPLE_WIDTH + x) + channel)
      .some((index) => Math.abs(rendered[index]! - source[index]!) > MIN_CHANNEL_DIFFERENCE);

  const [left, right] = findSpan(columns.map((x) => rows.filter((y) => isChanged(x, y)).length));
  const [top, bottom] = findSpan(rows.map((y) => columns.filter((x) => isChanged(x, y)).length));
  const cornerOffset = rows.findIndex((offset) => isChanged(left + offset, top + offset));
  return {
    left: left / columns.length,
    top: top / rows.length,
    right: right / columns.length,
    bottom: bottom / rows.length,
    cornerRadius: cornerOffset / ARC_OFFSET / Math.min(right - left, bottom - top),
  };
}
