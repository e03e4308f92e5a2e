import { useMemo, useState } from 'react';

import type { ParsedScript } from '@/domain/script-text/parse-script';
import type { TextBlock } from '@/domain/script-text/split-blocks';
import { findRangeIndex } from '@/domain/script-text/text-range';

import { selectNearbyBlocks } from './select-nearby-blocks';
import { type BlockMeasurement, computeTextLayout, type TextLayout } from './text-layout';
import { useTeleprompterState } from '../use-teleprompter-state';

interface NearbyTextLayout extends TextLayout {
  /** The index in the script of the block being read. */
  currentIndex: number;
  blocks: TextBlock[];
  updateMeasurement: (block: TextBlock, changes: BlockMeasurement) => void;
}

/** Selects the blocks near the reading position, and stacks them as they report their size. */
export function useTextLayout(script: ParsedScript, lineHeight: number): NearbyTextLayout {
  const currentIndex = useTeleprompterState(({ charOffset }) =>
    Math.min(findRangeIndex(script.blocks, charOffset), script.blocks.length - 1),
  );
  const [measurements, setMeasurements] = useState(() => new Map<number, BlockMeasurement>());
  const blocks = useMemo(
    () => selectNearbyBlocks(script.blocks, currentIndex),
    [script, currentIndex],
  );
  const layout = useMemo(
    () => computeTextLayout(script, blocks, measurements, lineHeight),
    [blocks, measurements, script, lineHeight],
  );

  function updateMeasurement(block: TextBlock, changes: BlockMeasurement): void {
    setMeasurements((previousMeasurements) => {
      const previous = previousMeasurements.get(block.start);
      const next = { ...previous, ...changes };
      // Moving the highlight can report the same lines again.
      if (JSON.stringify(next) === JSON.stringify(previous)) return previousMeasurements;
      return new Map(previousMeasurements).set(block.start, next);
    });
  }

  return { ...layout, currentIndex, blocks, updateMeasurement };
}
