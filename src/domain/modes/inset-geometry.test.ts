import fc from 'fast-check';

import { computeFittedRect, computeInsetGeometry } from './inset-geometry';

const LANDSCAPE = { width: 1920, height: 1080 };
const PORTRAIT = { width: 1080, height: 1920 };

const anyCoordinate = fc.double({ min: -1, max: 2, noNaN: true });
const anyShape = fc.constantFrom('rect', 'rounded', 'circle');
const anyLayout = fc.record({ x: anyCoordinate, y: anyCoordinate, shape: anyShape });
const anyFrame = fc.constantFrom(LANDSCAPE, PORTRAIT);

it('draws a circle as a fully rounded square', () => {
  const geometry = computeInsetGeometry({ x: 0.5, y: 0.5, shape: 'circle' }, LANDSCAPE);

  expect(geometry.destinationRect.width * 1920).toBeCloseTo(410.4);
  expect(geometry.destinationRect.height * 1080).toBeCloseTo(410.4);
  expect(geometry.cornerRadius).toBe(0.5);
});

it('keeps the inset inside the frame', () => {
  fc.assert(
    fc.property(anyLayout, anyFrame, (layout, frame) => {
      const { x, y, width, height } = computeInsetGeometry(layout, frame).destinationRect;
      expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(0);
    }),
  );
});

it('crops the camera without stretching it', () => {
  fc.assert(
    fc.property(anyLayout, anyFrame, (layout, frame) => {
      const { sourceRect: source, destinationRect: destination } = computeInsetGeometry(
        layout,
        frame,
      );
      expect(source.width / source.height).toBeCloseTo(destination.width / destination.height);
    }),
  );
});

it('fits a square into the middle of a wide frame', () => {
  const rect = computeFittedRect({ width: 50, height: 50 }, { width: 200, height: 100 });

  expect(rect).toEqual({ x: 0.25, y: 0, width: 0.5, height: 1 });
});
