import { getDayStartMs } from '@/domain/text/format-date';
import type { DatedTakeId } from '@/store/takes';

export type LibraryRow =
  | { kind: 'day'; key: string; dayStartMs: number }
  | { kind: 'takes'; key: string; takeIds: string[] };

/** Groups `takes`, newest first, into a heading for each day and rows of up to `columnCount`. */
export function buildLibraryRows(takes: DatedTakeId[], columnCount: number): LibraryRow[] {
  const rows: LibraryRow[] = [];
  let dayStartMs = Infinity;

  for (const { id, createdAt } of takes) {
    if (createdAt < dayStartMs) {
      dayStartMs = getDayStartMs(createdAt);
      rows.push({ kind: 'day', key: String(dayStartMs), dayStartMs });
    }
    const lastRow = rows.at(-1);
    if (lastRow?.kind === 'takes' && lastRow.takeIds.length < columnCount) lastRow.takeIds.push(id);
    else rows.push({ kind: 'takes', key: id, takeIds: [id] });
  }
  return rows;
}
