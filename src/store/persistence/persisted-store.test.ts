import type { DatabaseSchema } from './database-schema';
import { openPersistedStore } from './persisted-store';
import { createFakeServices, type FakeServices } from '../../../test/fakes/create-fake-services';

const SCHEMA: DatabaseSchema = {
  path: 'test.db',
  tables: { items: { name: { type: 'string' } }, counters: { count: { type: 'number' } } },
  migrations: [],
};
const NEXT_SCHEMA: DatabaseSchema = {
  ...SCHEMA,
  tables: { items: { name: { type: 'string' }, isVisible: { type: 'boolean', default: true } } },
  migrations: [["UPDATE items SET name = name || '!'"]],
};

let services: FakeServices;

async function openStore(schema = SCHEMA) {
  const connection = await services.database.openConnection(schema.path);
  const openConnection = jest
    .fn((path: string) => services.database.openConnection(path))
    .mockResolvedValueOnce(connection);
  const store = openPersistedStore({
    schema,
    files: services.files,
    openConnection,
    onError: jest.fn(),
  });
  await store.waitUntilLoaded();
  return { ...store, executeSql: jest.spyOn(connection, 'executeSql') };
}

async function saveName(rowId: string, name: string) {
  const store = await openStore();
  store.tables.setCell('items', rowId, 'name', name);
  await store.flushChanges();
  return store;
}

async function readTables(schema = SCHEMA) {
  services.database.setFailingStatements(null);
  return (await openStore(schema)).tables.getTables();
}

beforeEach(async () => {
  services = createFakeServices();
  await saveName('a', 'first');
});

it('writes only the row that changed', async () => {
  const { executeSql } = await saveName('b', 'second');

  expect(executeSql.mock.calls.flatMap(([, parameters]) => parameters)).toEqual(['b', 'second']);
});

it('saves the deletion of a row', async () => {
  const store = await openStore();

  store.tables.delRow('items', 'a');
  await store.flushChanges();

  expect(await readTables()).toEqual({});
});

describe('when a save fails', () => {
  async function failSave() {
    const store = await openStore();
    services.database.setFailingStatements(/INSERT INTO "counters"/);
    store.tables.transaction(() => {
      store.tables.setCell('items', 'a', 'name', 'changed');
      store.tables.setCell('counters', 'a', 'count', 1);
    });
    return { store, isSaved: await store.flushChanges() };
  }

  it('reports the failure', async () => {
    const { store, isSaved } = await failSave();

    expect(isSaved).toBe(false);
    expect(store.state.getState().hasSaveFailed).toBe(true);
  });

  it('saves no part of the transaction', async () => {
    await failSave();

    expect(await readTables()).toEqual({ items: { a: { name: 'first' } } });
  });

  it('includes the failed rows in the next save', async () => {
    const { store } = await failSave();

    services.database.setFailingStatements(null);
    await store.flushChanges();

    expect(await readTables()).toEqual({
      items: { a: { name: 'changed' } },
      counters: { a: { count: 1 } },
    });
  });
});

it('never saves after a failed load', async () => {
  services.database.setFailingStatements(/SELECT \*/);

  const { state } = await saveName('a', 'changed');

  expect(state.getState().loadStatus).toBe('failed');
  expect(await readTables()).toEqual({ items: { a: { name: 'first' } } });
});

it('gives an added cell its default in existing rows', async () => {
  expect((await readTables(NEXT_SCHEMA)).items?.a?.isVisible).toBe(true);
});

it('runs a migration once', async () => {
  await openStore(NEXT_SCHEMA);

  expect((await readTables(NEXT_SCHEMA)).items?.a?.name).toBe('first!');
});

it('never overwrites the data of a newer version', async () => {
  await openStore(NEXT_SCHEMA);

  const { state } = await saveName('a', 'changed');

  expect(state.getState().loadStatus).toBe('newer_version');
  expect((await readTables(NEXT_SCHEMA)).items?.a?.name).toBe('first!');
});

it('moves every row to a new file when a save finds corruption', async () => {
  const store = await openStore();
  store.executeSql.mockRejectedValue(new Error('Error code 11: database disk image is malformed'));

  store.tables.setCell('items', 'b', 'name', 'second');
  await store.flushChanges();

  expect(await readTables()).toEqual({ items: { a: { name: 'first' }, b: { name: 'second' } } });
});

it('leaves a corrupt file in place when its replacement cannot be written', async () => {
  await services.files.writeFile(SCHEMA.path, 'No SQLite header');
  services.database.setFailingStatements(/CREATE TABLE/);

  const store = await openStore();

  expect(store.state.getState().loadStatus).toBe('failed');
  expect(await services.files.readText(SCHEMA.path)).toBe('No SQLite header');
});

it('keeps the rows of a corrupt file when its repair stops before the last write', async () => {
  const store = await openStore();
  store.executeSql.mockRejectedValue(new Error('Error code 11: database disk image is malformed'));
  const moveFile = services.files.moveFile.bind(services.files);
  services.files.moveFile = (sourcePath, destinationPath) =>
    destinationPath === SCHEMA.path
      ? Promise.reject(new Error('The process was killed'))
      : moveFile(sourcePath, destinationPath);

  store.tables.setCell('items', 'b', 'name', 'second');
  await store.flushChanges();

  expect(await readTables()).toEqual({ items: { a: { name: 'first' } } });
});
