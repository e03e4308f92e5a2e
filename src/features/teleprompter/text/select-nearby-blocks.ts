import type { TextBlock } from '@/domain/script-text/split-blocks';

/** Either limit covers the tallest panel at the smallest text size, with room for a fling. */
const MAX_BLOCK_DISTANCE = 12;
const MAX_CHAR_DISTANCE = 700;

/** Returns the blocks to lay out while the one at `currentIndex` is being read. */
export function selectNearbyBlocks(
  blocks: readonly TextBlock[],
  currentIndex: number,
): TextBlock[] {
  const currentBlock = blocks[currentIndex];
  if (!currentBlock) return [];
  return blocks
    .slice(Math.max(currentIndex - MAX_BLOCK_DISTANCE, 0), currentIndex + MAX_BLOCK_DISTANCE + 1)
    .filter(
      ({ start, end }) =>
        end > currentBlock.start - MAX_CHAR_DISTANCE &&
        start < currentBlock.end + MAX_CHAR_DISTANCE,
    );
}
