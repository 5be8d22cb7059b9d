/** String storage. One `setItem` is atomic; nothing is atomic across keys. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns the values in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

/** Storage for secrets. Keys contain only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
