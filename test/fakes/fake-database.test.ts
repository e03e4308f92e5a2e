import { createFakeDatabase } from './fake-database';
import { createFakeDisk, type FakeDisk } from './fake-disk';
import { createFakeProcess } from './fake-process';

async function runInNewProcess(disk: FakeDisk, statements: string[]) {
  const connection = await createFakeDatabase(createFakeProcess(), disk).openConnection('test.db');
  const results = [];
  for (const sql of statements) results.push(await connection.executeSql(sql, []));
  return results.at(-1);
}

it('keeps a committed row after a relaunch', async () => {
  const disk = createFakeDisk();

  await runInNewProcess(disk, ['CREATE TABLE t(id)', 'BEGIN', 'INSERT INTO t VALUES(1)', 'END']);

  expect(await runInNewProcess(disk, ['SELECT id FROM t'])).toEqual([{ id: 1 }]);
});

it('loses an uncommitted row after a relaunch', async () => {
  const disk = createFakeDisk();

  await runInNewProcess(disk, ['CREATE TABLE t(id)', 'BEGIN', 'INSERT INTO t VALUES(1)']);

  expect(await runInNewProcess(disk, ['SELECT id FROM t'])).toEqual([]);
});
