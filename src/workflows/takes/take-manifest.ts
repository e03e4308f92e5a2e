import { z } from 'zod';

import { createTake } from '@/domain/take/create-take';
import type { Take } from '@/domain/take/take';
import { getTakeFilePath } from '@/domain/take/take-paths';
import type { Files } from '@/services/files';

const MANIFEST_FILE_NAME = 'manifest.json';
const MANIFEST_SCHEMA_VERSION = 1;

/** The fields that have no usable default. The table schema checks the others on insertion. */
const manifestSchema = z.object({
  schemaVersion: z.literal(MANIFEST_SCHEMA_VERSION),
  take: z.looseObject({
    mode: z.string(),
    createdAt: z.number(),
    sourcePath: z.string(),
    status: z.enum(['recording', 'processing', 'ready', 'failed']),
  }),
});

/** Writes a copy of the take's row beside its media, from which a lost row can be rebuilt. */
export function writeManifest(files: Files, take: Take): Promise<void> {
  const manifest = { schemaVersion: MANIFEST_SCHEMA_VERSION, take };
  return files.writeFile(getTakeFilePath(take.id, MANIFEST_FILE_NAME), JSON.stringify(manifest));
}

/** Resolves with null when there is no manifest. Rejects when it is damaged or too new. */
export async function readManifest(files: Files, takeId: string): Promise<Take | null> {
  const text = await files.readText(getTakeFilePath(takeId, MANIFEST_FILE_NAME));
  if (text === null) return null;
  const { take } = manifestSchema.parse(JSON.parse(text));
  return createTake({ ...take, id: takeId } as Take);
}
