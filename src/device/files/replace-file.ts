import { Directory, File, Paths } from 'expo-file-system';

/** Holds files that are still being written. */
const PARTIAL_DIRECTORY = 'partial';
/** Holds complete files, each named after the path that it is about to replace. */
const STAGED_DIRECTORY = 'staged';
const STAGED_NAME_SEPARATOR = '~';

let partialFileCount = 0;

/** Returns the file at `path` after creating its parent directories. */
export function prepareFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function preparePartialFile(): File {
  partialFileCount += 1;
  return prepareFile(`${PARTIAL_DIRECTORY}/${partialFileCount}`);
}

/**
 * An overwriting move deletes the destination before it renames the source. Staging the source
 * first lets `recoverReplacements` complete a move that a crash interrupts between the two.
 */
export function replaceFile(source: File, destinationPath: string): void {
  const stagedName = destinationPath.replaceAll('/', STAGED_NAME_SEPARATOR);
  const stagedFile = prepareFile(`${STAGED_DIRECTORY}/${stagedName}`);
  const destination = prepareFile(destinationPath);
  source.moveSync(stagedFile, { overwrite: true });
  stagedFile.moveSync(destination, { overwrite: true });
}

export function recoverReplacements(): void {
  const partialDirectory = new Directory(Paths.document, PARTIAL_DIRECTORY);
  if (partialDirectory.exists) partialDirectory.delete();

  const stagedDirectory = new Directory(Paths.document, STAGED_DIRECTORY);
  for (const stagedFile of stagedDirectory.exists ? stagedDirectory.list() : []) {
    const destinationPath = stagedFile.name.replaceAll(STAGED_NAME_SEPARATOR, '/');
    stagedFile.moveSync(prepareFile(destinationPath), { overwrite: true });
  }
}
