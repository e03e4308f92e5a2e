import { File, Paths } from 'expo-file-system';

import { createFiles } from './create-files';
import { createFakeDisk } from '../../../test/fakes/fake-disk';
import { createFakeFiles } from '../../../test/fakes/fake-files';
import { createFakeProcess } from '../../../test/fakes/fake-process';

// expo-file-system runs on the in-memory native module that the package publishes for Jest.
beforeEach(() => {
  for (const entry of Paths.document.list()) entry.delete();
});

describe.each([
  ['device files', createFiles],
  ['fake files', () => createFakeFiles(createFakeProcess(), createFakeDisk(), 'mov')],
])('%s', (_, createImplementation) => {
  it('replaces a file in a directory that did not exist', async () => {
    const files = createImplementation();

    await files.writeFile('takes/a/manifest.json', 'old');
    await files.writeFile('takes/a/manifest.json', 'né 🎬');

    expect(await files.readText('takes/a/manifest.json')).toBe('né 🎬');
  });

  it('applies concurrent appends in call order', async () => {
    const files = createImplementation();

    await Promise.all(['1', '2', '3'].map((text) => files.appendText('takes/log', text)));

    expect(await files.readText('takes/log')).toBe('123');
  });

  it.each([
    { byteOffset: 1, expected: [2, 3] },
    { byteOffset: 3, expected: [4] },
    { byteOffset: 9, expected: [] },
  ])(
    'reads up to two of four bytes at byteOffset=$byteOffset',
    async ({ byteOffset, expected }) => {
      const files = createImplementation();
      await files.writeFile('bytes', new Uint8Array([1, 2, 3, 4]));

      expect([...(await files.readBytes('bytes', byteOffset, 2))]).toEqual(expected);
    },
  );

  it('lists only the direct entries of a directory', async () => {
    const files = createImplementation();
    await files.writeFile('takes/a/source.mov', '');
    await files.createDirectory('takes/b');

    expect((await files.listDirectory('takes')).sort()).toEqual(['a', 'b']);
  });

  it('reports a missing path without an error', async () => {
    const files = createImplementation();

    await files.deletePath('missing');

    expect(await files.getSizeBytes('missing')).toBeNull();
    expect(await files.readText('missing')).toBeNull();
    expect(await files.readBytes('missing', 0, 1)).toHaveLength(0);
    expect(await files.listDirectory('missing')).toEqual([]);
  });

  it('moves a file over an existing one', async () => {
    const files = createImplementation();
    await files.writeFile('work/vertical', 'new');
    await files.writeFile('vertical', 'old');

    await files.moveFile('work/vertical', 'vertical');

    expect([await files.readText('work/vertical'), await files.readText('vertical')]).toEqual([
      null,
      'new',
    ]);
  });

  it('keeps the destination when the source of a move is missing', async () => {
    const files = createImplementation();
    await files.writeFile('vertical', 'old');

    await expect(files.moveFile('missing', 'vertical')).rejects.toThrow();

    expect(await files.readText('vertical')).toBe('old');
  });

  it('deletes a directory but not a sibling with the same prefix', async () => {
    const files = createImplementation();
    await files.writeFile('takes/a/source.mov', '');
    await files.writeFile('takes/ab/source.mov', '');

    await files.deletePath('takes/a');

    expect(await files.listDirectory('takes')).toEqual(['ab']);
  });
});

it('completes a replacement that was interrupted after the old file was deleted', async () => {
  const stagedFile = new File(Paths.document, 'staged/takes~a~manifest.json');
  stagedFile.create({ intermediates: true });
  stagedFile.writeSync('new');

  expect(await createFiles().readText('takes/a/manifest.json')).toBe('new');
});

it('keeps the old contents when a write fails', async () => {
  const files = createFiles();
  await files.writeFile('manifest.json', 'old');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.writeSync('ne');
    return Promise.reject(new Error('No space left'));
  });

  await expect(files.writeFile('manifest.json', 'new')).rejects.toThrow('No space left');

  expect(await files.readText('manifest.json')).toBe('old');
});

it('moves an imported file out of the cache', async () => {
  const files = createFiles();
  const pickedFile = new File(Paths.cache, 'picked.mov');
  pickedFile.writeSync('video');

  await files.importFile(pickedFile.uri, 'takes/a/source.mov');

  expect([pickedFile.exists, await files.readText('takes/a/source.mov')]).toEqual([false, 'video']);
});
