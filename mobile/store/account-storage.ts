import type { KeyValueStorage } from '../services/ports';

export const AREAS = ['cache', 'queue', 'drafts'] as const;
export type Area = (typeof AREAS)[number];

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
  private readonly uid: string;
  private isClosed = false;

  constructor(storage: KeyValueStorage, uid: string) {
    this.storage = storage;
    this.uid = uid;
  }

  area(area: Area): KeyValueStorage {
    const prefix = `${this.uid}/${area}/`;
    const full = (keys: readonly string[]): string[] => keys.map((key) => prefix + key);
    return {
      keys: async () =>
        (await this.storage.keys())
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      read: (keys) => this.storage.read(full(keys)),
      write: (key, value) => this.change(() => this.storage.write(prefix + key, value)),
      remove: (keys) => this.change(() => this.storage.remove(full(keys))),
    };
  }

  async close(wiped: readonly Area[]): Promise<void> {
    this.isClosed = true;
    const isWiped = (key: string): boolean => wiped.some((area) => key.startsWith(`${this.uid}/${area}/`));
    await this.storage.remove((await this.storage.keys()).filter(isWiped));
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
