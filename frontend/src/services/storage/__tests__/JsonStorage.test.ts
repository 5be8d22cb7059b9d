import { MemoryStorage } from '@tankside/dev/testAdapters';

import { JsonStorage } from '../JsonStorage';

it.each([171_000, 600_000])(
  'stores %d three-byte characters in values under 512 KB',
  async (characterCount) => {
    const storage = new MemoryStorage();

    await new JsonStorage(storage, '').writeValue('value', '魚'.repeat(characterCount));

    const byteCounts = [...storage.items.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...byteCounts)).toBeLessThan(512_000);
  },
);

it('stores 500 KB of ASCII text under one key', async () => {
  const storage = new MemoryStorage();

  await new JsonStorage(storage, '').writeValue('value', 'a'.repeat(500_000));

  expect([...storage.items.keys()]).toEqual(['value']);
});

it('reads many values in the order of their names', async () => {
  const jsonStorage = new JsonStorage(new MemoryStorage(), '');
  const names = Array.from({ length: 100 }, (_, index) => `value${index}`);
  for (const name of names) await jsonStorage.writeValue(name, name);

  expect(await jsonStorage.readValues(names)).toEqual(names);
});

it('splits a value so that its parts survive UTF-8 encoding', async () => {
  const storage = new MemoryStorage();
  const value = '🐟'.repeat(200_000);
  await new JsonStorage(storage, '').writeValue('value', value);

  storage.items.forEach((text, key) => storage.items.set(key, Buffer.from(text).toString()));

  const [storedValue] = await new JsonStorage(storage, '').readValues(['value']);
  expect(storedValue === value).toBe(true);
});
