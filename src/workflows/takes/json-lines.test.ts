import { appendJsonLine, readJsonLines, writeJsonLines } from './json-lines';
import { createFakeServices } from '../../../test/fakes/create-fake-services';

const PATH = 'log.jsonl';
let { files } = createFakeServices();

function readRecords() {
  return readJsonLines(files, PATH, (record): record is { value: unknown } => 'value' in record);
}

beforeEach(() => {
  files = createFakeServices().files;
});

it('reads a missing file as empty', async () => {
  expect(await readRecords()).toEqual([]);
});

it('skips a truncated last line', async () => {
  await files.writeFile(PATH, '{"value":1}\n{"val');

  expect(await readRecords()).toEqual([{ value: 1 }]);
});

it('skips lines of the wrong shape', async () => {
  await files.writeFile(PATH, 'null\n7\n{"other":1}\n{"value":1}\n');

  expect(await readRecords()).toEqual([{ value: 1 }]);
});

it('keeps a record that is appended after a truncated line', async () => {
  await files.writeFile(PATH, '{"val');

  await appendJsonLine(files, PATH, { value: 2 });

  expect(await readRecords()).toEqual([{ value: 2 }]);
});

it('reads lines and characters that span chunks', async () => {
  const records = Array.from({ length: 3000 }, (_, index) => ({
    value: `${'語'.repeat(20)}${index}`,
  }));

  await writeJsonLines(files, PATH, records);

  expect(await readRecords()).toEqual(records);
});

it('keeps the old records when a replacement fails', async () => {
  await writeJsonLines(files, PATH, [{ value: 1 }]);
  jest.spyOn(files, 'appendText').mockRejectedValue(new Error('disk full'));

  await expect(writeJsonLines(files, PATH, [{ value: 2 }])).rejects.toThrow('disk full');

  expect(await readRecords()).toEqual([{ value: 1 }]);
});
