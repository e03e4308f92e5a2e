import type { Size } from '@/ui/rect';

/** Returns the SVG path of the area under `bins`, each from 0 to 1, with black on the left. */
export function buildHistogramPath(bins: number[], { width, height }: Size): string {
  const lines = bins.map((bin, index) => {
    const x = (index / (bins.length - 1)) * width;
    return `L${x.toFixed(1)} ${((1 - bin) * height).toFixed(1)}`;
  });
  return `M0 ${height}${lines.join('')}L${width} ${height}Z`;
}
