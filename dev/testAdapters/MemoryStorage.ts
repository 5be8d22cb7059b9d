import type { KeyValueStorage } from '@/device';

/** In-memory storage whose writes can be made to fail. Pass one instance to two apps to restart. */
export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** The number of writes that succeeded. Each key that is set or removed is one write. */
  writeCount = 0;
  private remainingWriteCount = Infinity;
  private areReadsFailing = false;

  constructor(items: Iterable<[string, string]> = []) {
    this.items = new Map(items);
  }

  /** Lets `writeCount` more writes succeed and rejects the rest, as a crash or a full disk does. */
  failAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  failWrites(): void {
    this.failAfterWrites(0);
  }

  failReads(): void {
    this.areReadsFailing = true;
  }

  clearFailures(): void {
    this.remainingWriteCount = Infinity;
    this.areReadsFailing = false;
  }

  async getItem(key: string): Promise<string | null> {
    this.checkRead();
    return this.items.get(key) ?? null;
  }

  getItems(keys: readonly string[]): Promise<(string | null)[]> {
    return Promise.all(keys.map((key) => this.getItem(key)));
  }

  async listKeys(): Promise<string[]> {
    this.checkRead();
    return [...this.items.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    this.countWrite(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.countWrite(key);
    this.items.delete(key);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    await Promise.all(keys.map((key) => this.removeItem(key)));
  }

  private checkRead(): void {
    if (this.areReadsFailing) throw new Error('Simulated storage read failure');
  }

  private countWrite(key: string): void {
    if (this.remainingWriteCount <= 0) {
      throw new Error(`Simulated storage write failure for key ${key}`);
    }
    this.remainingWriteCount -= 1;
    this.writeCount += 1;
  }
}
