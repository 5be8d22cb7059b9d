import type { KeyValueStorage } from '@/device';

import { NewerFormatError, wrapStorageErrors } from './errors';

const FORMAT_VERSION = 1;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a part stays under 512 KB. */
const MAX_PART_LENGTH = 170_000;
const PART_SEPARATOR = '#';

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
  async readValues<Value>(names: readonly string[]): Promise<Value[]> {
    if (names.length === 0) return [];
    return wrapStorageErrors(async () => {
      const items = await this.readItems(names.map((name) => this.prefix + name));
      return Promise.all(items.map(({ key, text }) => this.parseParts<Value>(key, text)));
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

  private async parseParts<Value>(key: string, firstText: string): Promise<Value> {
    const laterKeys = Array.from({ length: Number.parseInt(firstText, 10) - 1 }, (_, index) =>
      getLaterPartKey(key, index),
    );
    const laterItems = laterKeys.length > 0 ? await this.readItems(laterKeys) : [];
    const firstPart = firstText.slice(firstText.indexOf(':') + 1);
    return JSON.parse([firstPart, ...laterItems.map((item) => item.text)].join('')) as Value;
  }
}

function getLaterPartKey(key: string, index: number): string {
  return `${key}${PART_SEPARATOR}${index + 2}`;
}

/** Keeps each surrogate pair in one part, since half a pair does not survive UTF-8 encoding. */
function splitText(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_PART_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
