import { MemoryStorage } from '@tankside/dev/testAdapters';

import { JsonStorage } from '../JsonStorage';

it('keeps every stored value under 512 KB in UTF-8', async () => {
  const storage = new MemoryStorage();

  await new JsonStorage(storage, '').writeValue('value', '魚'.repeat(600_000));

  const byteCounts = [...storage.items.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(512_000);
});

it('splits a value so that its parts survive UTF-8 encoding', async () => {
  const storage = new MemoryStorage();
  const value = '🐟'.repeat(200_000);
  await new JsonStorage(storage, '').writeValue('value', value);

  storage.items.forEach((text, key) => storage.items.set(key, Buffer.from(text).toString()));

  const [storedValue] = await new JsonStorage(storage, '').readValues(['value']);
  expect(storedValue === value).toBe(true);
});
