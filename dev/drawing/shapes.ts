export type Context = OffscreenCanvasRenderingContext2D | CanvasRenderingContext2D;
export type Point = readonly [x: number, y: number];
type ColorStop = readonly [offset: number, color: string];

/** The 16:9 frame of the main lens, in drawing units. Wider views extend beyond it. */
export const SCENE_WIDTH = 1600;
export const SCENE_HEIGHT = 900;

export function createContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
  if (!context) throw new Error(`No 2D context for width=${width}, height=${height}`);
  return context;
}

export function addColorStops(gradient: CanvasGradient, stops: ColorStop[]): CanvasGradient {
  for (const [offset, color] of stops) gradient.addColorStop(offset, color);
  return gradient;
}

export function fillEllipse(
  context: Context,
  fill: string | CanvasGradient,
  [x, y]: Point,
  radiusX: number,
  radiusY = radiusX,
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function fillPath(context: Context, fill: string | CanvasGradient, svgPath: string): void {
  context.fillStyle = fill;
  context.fill(new Path2D(svgPath));
}

export function strokePath(context: Context, color: string, width: number, svgPath: string): void {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(svgPath));
}
