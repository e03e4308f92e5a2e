import {
  buildLogTable,
  LOG_TABLE_SIZE_BYTES,
  LOG_TABLE_VERSION,
} from '@/domain/color/build-log-table';
import type { Files } from '@/services/files';
import type { LogGamut } from '@capture-engine/contract';

import { runTimeSliced } from '../takes/time-slicing';

/**
 * Resolves with the URI of the table from log to Rec.709, which is built on first use. Resolves
 * with null for a null `logGamut`, because only log needs a table.
 */
export async function resolveColorTableUri(
  files: Files,
  logGamut: LogGamut | null,
): Promise<string | null> {
  if (logGamut === null) return null;

  const path = `color-tables/${logGamut}-v${LOG_TABLE_VERSION}.bin`;
  if ((await files.getSizeBytes(path)) !== LOG_TABLE_SIZE_BYTES) {
    const table = await runTimeSliced(buildLogTable(logGamut));
    await files.writeFile(path, new Uint8Array(table.buffer));
  }
  return files.getUri(path);
}
