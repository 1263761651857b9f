import { z } from 'zod';
import {
  KeyValueRepository,
  clearAllRecords,
} from '../../src/storage/KeyValueRepository';
import { InMemoryStorage } from '../support/InMemoryStorage';

const FORMAT = { name: 'notes', schema: z.object({ text: z.string() }) };
const KEY = 'sunisle/records/notes/a';

let storage;
let repository;

beforeEach(() => {
  storage = new InMemoryStorage();
  repository = new KeyValueRepository(storage, FORMAT);
});

function getQuarantinedTexts() {
  return [...storage.items]
    .filter(([key]) => key.startsWith('sunisle/quarantine/'))
    .map(([, text]) => text);
}

it('stores a record with its format version', async () => {
  await repository.save('a', { text: '合歡山' });

  expect(storage.items.get(KEY)).toBe(
    '{"version":1,"value":{"text":"合歡山"}}',
  );
});

it('refuses to store what it could not read back', async () => {
  await expect(repository.save('a', { text: 5 })).rejects.toThrow(z.ZodError);
});

it('migrates a record of an earlier version', async () => {
  storage.items.set(KEY, '{"version":1,"value":{"title":"old"}}');
  const migrations = [({ title }) => ({ text: title })];

  const records = await new KeyValueRepository(storage, {
    ...FORMAT,
    migrations,
  }).getMany(['a']);

  expect(records.get('a')).toEqual({ text: 'old' });
});

it.each([
  ['cut off by a kill during the write', '{"version":1,"val'],
  ['of the wrong shape', '{"version":1,"value":{"text":5}}'],
  ['from a newer release', '{"version":2,"value":{"text":"x"}}'],
])('quarantines a record %s', async (_description, text) => {
  storage.items.set(KEY, text);

  await repository.getMany(['a']);

  expect(getQuarantinedTexts()).toEqual([text]);
});

it('loads the other records beside an unreadable one', async () => {
  storage.items.set(KEY, 'corrupt');
  await repository.save('b', { text: 'intact' });

  expect([...(await repository.getMany(['a', 'b']))]).toEqual([
    ['b', { text: 'intact' }],
  ]);
});

it('quarantines before overwriting when storage was full at the time of reading', async () => {
  storage.items.set(KEY, 'corrupt');
  storage.isFull = true;
  await repository.getMany(['a']);
  storage.isFull = false;

  await repository.save('a', { text: 'new' });

  expect(getQuarantinedTexts()).toEqual(['corrupt']);
});

it("clears records and the quarantine, but not other libraries' keys", async () => {
  storage.items = new Map([
    [KEY, 'x'],
    ['sunisle/quarantine/notes/b/1', 'x'],
    ['library', 'x'],
  ]);

  await clearAllRecords(storage);

  expect([...storage.items.keys()]).toEqual(['library']);
});
