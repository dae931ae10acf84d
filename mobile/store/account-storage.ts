import type { KeyValueStorage } from '../services/ports';

type Area = 'cache' | 'queue' | 'drafts' | 'imports';

export class StorageFailure extends Error {
  constructor(cause: unknown) {
    super("Not saved: this device's storage is full or can't be written. Free some space and try again", {
      cause,
    });
  }
}

/** One account's share of the device's storage. Once closed it writes nothing, so a wipe is final. */
export class AccountStorage {
  private readonly storage: KeyValueStorage;
  private readonly folder: string;
  private isClosed = false;

  constructor(storage: KeyValueStorage, folder: string) {
    this.storage = storage;
    this.folder = folder;
  }

  area(area: Area): KeyValueStorage {
    const prefix = `${this.folder}/${area}/`;
    const full = (keys: readonly string[]): string[] => keys.map((key) => prefix + key);
    return {
      keys: async () =>
        (await this.storage.keys())
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      read: (keys) => this.storage.read(full(keys)),
      write: (key, value) => this.change(() => this.storage.write(prefix + key, value)),
      writeAll: (pairs) =>
        this.change(() => this.storage.writeAll(pairs.map(([key, value]) => [prefix + key, value]))),
      remove: (keys) => this.change(() => this.storage.remove(full(keys))),
    };
  }

  close(): void {
    this.isClosed = true;
  }

  private async change(operation: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new Error('You are signed out');
    try {
      await operation();
    } catch (cause) {
      throw new StorageFailure(cause);
    }
  }
}
