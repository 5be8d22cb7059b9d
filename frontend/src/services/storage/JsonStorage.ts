import { splitIntoBatches } from '@tankside/domain/collections';

import type { KeyValueStorage } from '@/device';

import { NewerFormatError, wrapStorageErrors } from './errors';

const FORMAT_VERSION = 1;

const MAX_PART_BYTES = 510_000;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8. */
const SAFE_PART_LENGTH = MAX_PART_BYTES / 3;
const PART_SEPARATOR = '#';
/** Bounds the text that is in memory at once, and the parsing between two reads. */
const READ_BATCH_SIZE = 32;

/** JSON values under one key prefix. Every failure is a `StorageError`. */
export class JsonStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  /** Atomically replaces a small value, and stamps it with the format version. */
  writeRoot(name: string, value: object): Promise<void> {
    const text = JSON.stringify({ ...value, formatVersion: FORMAT_VERSION });
    return wrapStorageErrors(() => this.storage.setItem(this.prefix + name, text));
  }

  /** Resolves to null if the value does not exist. */
  readRoot<Value>(name: string): Promise<Value | null> {
    return wrapStorageErrors(async () => {
      const text = await this.storage.getItem(this.prefix + name);
      if (text === null) return null;
      const { formatVersion, ...value } = JSON.parse(text) as { formatVersion: number };
      if (formatVersion === FORMAT_VERSION) return value as Value;
      const message = `formatVersion must be ${FORMAT_VERSION}, got ${formatVersion}`;
      throw formatVersion > FORMAT_VERSION ? new NewerFormatError(message) : new Error(message);
    });
  }

  /**
   * Writes a value of any size under a name that is not in use. The first part, which starts with
   * the part count, is written last, so an interrupted write leaves no readable value.
   */
  writeValue(name: string, value: unknown): Promise<void> {
    return wrapStorageErrors(async () => {
      const key = this.prefix + name;
      const [firstPart, ...laterParts] = splitText(JSON.stringify(value));
      for (const [index, part] of laterParts.entries()) {
        await this.storage.setItem(getLaterPartKey(key, index), part);
      }
      await this.storage.setItem(key, `${laterParts.length + 1}:${firstPart}`);
    });
  }

  /** Reads values that `writeValue` wrote. All of them must exist. */
  readValues<Value>(names: readonly string[]): Promise<Value[]> {
    return wrapStorageErrors(async () => {
      const values: Value[] = [];
      for (const batch of splitIntoBatches(names, READ_BATCH_SIZE)) {
        const items = await this.readItems(batch.map((name) => this.prefix + name));
        const texts = await Promise.all(items.map(({ key, text }) => this.joinParts(key, text)));
        values.push(...texts.map((text) => JSON.parse(text) as Value));
      }
      return values;
    });
  }

  /** Returns the names of the completely written values. */
  async listNames(): Promise<Set<string>> {
    const keys = await this.listKeys();
    return new Set(keys.filter((key) => !key.includes(PART_SEPARATOR)).map(this.getName));
  }

  /** Also removes the parts that interrupted writes left behind. */
  async removeValues(shouldRemove: (name: string) => boolean): Promise<void> {
    const keys = (await this.listKeys()).filter((key) => shouldRemove(this.getName(key)));
    if (keys.length > 0) await wrapStorageErrors(() => this.storage.removeItems(keys));
  }

  private readonly getName = (key: string): string => {
    const separatorIndex = key.indexOf(PART_SEPARATOR);
    return key.slice(this.prefix.length, separatorIndex === -1 ? undefined : separatorIndex);
  };

  private async listKeys(): Promise<string[]> {
    const keys = await wrapStorageErrors(() => this.storage.listKeys());
    return keys.filter((key) => key.startsWith(this.prefix));
  }

  private async readItems(keys: readonly string[]): Promise<{ key: string; text: string }[]> {
    const texts = await this.storage.getItems(keys);
    return keys.map((key, index) => {
      const text = texts[index];
      if (typeof text !== 'string') throw new Error(`key ${key} does not exist`);
      return { key, text };
    });
  }

  /** Returns the JSON text whose first part is `firstText`. */
  private async joinParts(key: string, firstText: string): Promise<string> {
    const partCount = Number.parseInt(firstText, 10);
    const firstPart = firstText.slice(firstText.indexOf(':') + 1);
    if (partCount === 1) return firstPart;
    const laterItems = await this.readItems(
      Array.from({ length: partCount - 1 }, (_, index) => getLaterPartKey(key, index)),
    );
    return firstPart + laterItems.map((item) => item.text).join('');
  }
}

function getLaterPartKey(key: string, index: number): string {
  return `${key}${PART_SEPARATOR}${index + 2}`;
}

/** Keeps each surrogate pair in one part, since half a pair does not survive UTF-8 encoding. */
function splitText(text: string): string[] {
  if (new TextEncoder().encode(text).length <= MAX_PART_BYTES) return [text];
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + SAFE_PART_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
