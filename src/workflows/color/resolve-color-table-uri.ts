import {
  buildColorTable,
  type ColorEncoding,
  COLOR_TABLE_SIZE_BYTES,
  COLOR_TABLE_VERSION,
} from '@/domain/color/build-color-table';
import { runTimeSliced } from '@/lib/time-slicing';
import type { Files } from '@/services/files';

/**
 * Resolves with the URI of the table from `encoding` to Rec.709, which is built on first use.
 * Resolves with null for a null `encoding`, such as the `logGamut` of a take that is not log.
 */
export async function resolveColorTableUri(
  files: Files,
  encoding: ColorEncoding | null,
): Promise<string | null> {
  if (encoding === null) return null;

  const path = `color-tables/${encoding}-v${COLOR_TABLE_VERSION}.bin`;
  if ((await files.getSizeBytes(path)) !== COLOR_TABLE_SIZE_BYTES) {
    const table = await runTimeSliced(buildColorTable(encoding));
    await files.writeFile(path, new Uint8Array(table.buffer));
  }
  return files.getUri(path);
}
