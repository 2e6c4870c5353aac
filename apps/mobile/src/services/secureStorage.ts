/** The platform's store for secrets. A key consists of letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  /** Resolves with null when `key` is absent, and rejects when the store cannot be read. */
  readItem: (key: string) => Promise<string | null>;
  writeItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
}
