export interface PhotoStore {
  /** Resolves once the bytes would survive a crash. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  /** Succeeds also when the key is already gone. */
  remove(key: string): Promise<void>;
}
