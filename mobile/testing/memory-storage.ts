import { ANDROID_STORAGE_MB } from '../plugins/storage-limit';
import type { KeyValueStorage } from '../services/ports';

export const ANDROID_ROW_BYTES = 2 * 2 ** 20;

export interface StorageWork {
  calls: number;
  bytesRead: number;
  bytesWritten: number;
}

function sizeOf(key: string, value: string | undefined): number {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

/** AsyncStorage as Android has it: an overlong row is written without complaint and can never be read. */
export class MemoryStorage implements KeyValueStorage {
  /** In bytes: what the app's Android build allows. */
  totalLimit = ANDROID_STORAGE_MB * 2 ** 20;
  /** Refuses every write. Removing still works. */
  isFull = false;
  usedBytes = 0;
  readonly values = new Map<string, string>();

  private work: StorageWork = { calls: 0, bytesRead: 0, bytesWritten: 0 };

  async keys(): Promise<string[]> {
    const keys = [...this.values.keys()];
    this.work.calls += 1;
    this.work.bytesRead += keys.join('').length;
    // No platform promises an order.
    return keys.reverse();
  }

  async read(keys: readonly string[]): Promise<(string | null)[]> {
    this.work.calls += 1;
    return keys.map((key) => {
      const size = sizeOf(key, this.values.get(key));
      if (size > ANDROID_ROW_BYTES) throw new Error('Row too big to fit into CursorWindow');
      this.work.bytesRead += size;
      return this.values.get(key) ?? null;
    });
  }

  async write(key: string, value: string): Promise<void> {
    const size = sizeOf(key, value);
    const used = this.usedBytes + size - sizeOf(key, this.values.get(key));
    this.work.calls += 1;
    if (this.isFull || used > this.totalLimit)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.work.bytesWritten += size;
    this.usedBytes = used;
    this.values.set(key, value);
  }

  async writeAll(pairs: readonly [string, string][]): Promise<void> {
    for (const [key, value] of pairs) await this.write(key, value);
  }

  async remove(keys: readonly string[]): Promise<void> {
    this.work.calls += 1;
    for (const key of keys) {
      this.usedBytes -= sizeOf(key, this.values.get(key));
      this.values.delete(key);
    }
  }

  /** The work done since the last call. */
  takeWork(): StorageWork {
    const { work } = this;
    this.work = { calls: 0, bytesRead: 0, bytesWritten: 0 };
    return work;
  }
}
