import { parseScript } from '@/domain/script-text/parse-script';

import { convertCoordinate, findNearestLine, snapToLineStart } from './line-coordinates';
import { type BlockMeasurement, computeTextLayout } from './text-layout';

const LINE_HEIGHT = 30;
const script = parseScript('one two six ten.\nred hat');

function layOutText(first: BlockMeasurement, second: BlockMeasurement = {}) {
  const measurements = new Map([
    [0, first],
    [17, second],
  ]);
  return computeTextLayout(script, script.blocks, measurements, LINE_HEIGHT);
}

const { lineStarts } = layOutText({ height: 60, lineOffsets: [0, 8] }, { height: 30 });

it('stacks the measured lines, with a gap between paragraphs', () => {
  expect(lineStarts).toEqual([
    { charOffset: 0, wordPosition: 0, y: 0 },
    { charOffset: 8, wordPosition: 2, y: 30 },
    { charOffset: 17, wordPosition: 4.25, y: 72 },
    { charOffset: 24, wordPosition: 6, y: 102 },
  ]);
});

it('leaves out a block that is not measured yet', () => {
  expect(layOutText({ height: 60 }).yByBlockStart.has(17)).toBe(false);
});

it('estimates the lines while their offsets are from another text size', () => {
  const layout = layOutText({ height: 90, lineOffsets: [0, 8] });

  expect(layout.lineStarts.map(({ charOffset }) => charOffset)).toEqual([0, 4, 12, 16]);
});

it('scrolls evenly between two lines', () => {
  expect(convertCoordinate(lineStarts, 1, 'wordPosition', 'y')).toBe(15);
});

it('stops a drag at the first line', () => {
  expect(convertCoordinate(lineStarts, -100, 'y', 'wordPosition')).toBe(0);
});

it('selects the last line after a drag past the end', () => {
  expect(findNearestLine(lineStarts, 6)?.charOffset).toBe(17);
});

it('snaps an offset to the start of its line', () => {
  expect(snapToLineStart(lineStarts, 12)).toBe(8);
});
