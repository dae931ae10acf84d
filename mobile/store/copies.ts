/** The accounts that have something stored on this device, whether or not one is signed in. */
import type { Profile } from '@tracker/core/records/profile';
import type { Moment } from '@tracker/core/values/days';

import type { KeyValueStorage } from '../services/ports';
import { decode, encode } from './formats';

export interface Copy {
  /** What its storage keys start with: the uid that the account had when it first came here. */
  folder: string;
  uid: string;
  email: string;
  usedAt: Moment;
  /** False once the cache has been erased, which leaves only what wasn't synced. */
  hasCache: boolean;
}

const OWNER = '/owner';
const CACHE_LIFE_MS = 90 * 86_400_000;

export class Copies {
  private readonly storage: KeyValueStorage;
  private readonly now: () => Moment;

  constructor(storage: KeyValueStorage, now: () => Moment) {
    this.storage = storage;
    this.now = now;
  }

  async list(): Promise<Copy[]> {
    const keys = (await this.storage.keys()).filter((key) => key.endsWith(OWNER));
    return (await this.storage.read(keys)).flatMap((text) => {
      try {
        return decode<Copy>('owner', text ?? '');
      } catch {
        // Its own uid still opens it.
        return [];
      }
    });
  }

  /** An account that a server lost comes back with a new uid and the same email. */
  async find({ uid, email }: Profile): Promise<Copy | undefined> {
    const copies = await this.list();
    return copies.find((copy) => copy.uid === uid) ?? copies.find((copy) => copy.email === email);
  }

  markUsed(folder: string, { uid, email }: Profile): Promise<void> {
    return this.write({ folder, uid, email, usedAt: this.now(), hasCache: true });
  }

  isLongUnused({ usedAt }: Copy): boolean {
    return Date.parse(this.now()) - Date.parse(usedAt) > CACHE_LIFE_MS;
  }

  async erase(folder: string, what: 'cache' | 'everything'): Promise<void> {
    const keys = (await this.storage.keys()).filter(
      (key) => key.startsWith(`${folder}/`) && !key.endsWith(OWNER),
    );
    const erased = keys.filter((key) => what === 'everything' || key.startsWith(`${folder}/cache/`));
    await this.storage.remove(erased);
    const copy = erased.length < keys.length && (await this.list()).find((one) => one.folder === folder);
    await (copy ? this.write({ ...copy, hasCache: false }) : this.storage.remove([folder + OWNER]));
  }

  /** Erases again what another tab erased, since this one may have written after it. */
  async repeatErasure(folder: string): Promise<void> {
    const copy = (await this.list()).find((one) => one.folder === folder);
    if (!copy?.hasCache) await this.erase(folder, 'cache');
  }

  async eraseUnusedCaches(inUse?: string): Promise<void> {
    for (const copy of await this.list()) {
      if (copy.hasCache && copy.folder !== inUse && this.isLongUnused(copy))
        await this.erase(copy.folder, 'cache');
    }
  }

  private async write(copy: Copy): Promise<void> {
    // A full device still has to open, and the next start tries again.
    await this.storage.write(copy.folder + OWNER, encode('owner', copy)).catch(() => undefined);
  }
}
