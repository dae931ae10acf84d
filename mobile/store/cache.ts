import type { Ledger } from '@tracker/core/ledger';
import type { Profile } from '@tracker/core/records';
import type { Bucket, Shelf } from '@tracker/core/shelf';

import type { KeyValueStorage } from '../services/ports';
import { decodeChunks, encodeChunks } from './chunks';

/** The server's records as far as the change feed has been read. */
export interface Snapshot {
  ledger: Ledger;
  cursor: string | null;
  /** Below 1 while the feed has more pages. */
  progress: number;
  /** Whether the feed has yet to be read to its end for the first time. */
  isFirstLoad: boolean;
}

type AnyBucket = Bucket<{ id: string }>;
type ChunkKeys = readonly string[];
type ShelfKeys = [month: string, keys: ChunkKeys][];

interface Manifest extends Omit<Snapshot, 'ledger'> {
  format: number;
  profile: Profile;
  jobTypes: ChunkKeys;
  jobs: ShelfKeys;
  entries: ShelfKeys;
  payouts: ShelfKeys;
}

const FORMAT = 1;
const MANIFEST = 'manifest';

/**
 * Chunks are written once under new keys and the manifest that names them is written last, so the app
 * can be killed at any point and still find either the old snapshot or the new one, whole.
 */
export class Cache {
  private readonly storage: KeyValueStorage;
  private readonly newKey: () => string;
  private stored = new Map<AnyBucket, ChunkKeys>();
  private manifestText: string | null = null;

  constructor(storage: KeyValueStorage, newKey: () => string) {
    this.storage = storage;
    this.newKey = newKey;
  }

  /** The stored snapshot, if it is readable and isn't the one last read or written here. */
  async readIfChanged(): Promise<Snapshot | undefined> {
    try {
      const [text] = await this.storage.read([MANIFEST]);
      if (!text || text === this.manifestText) return undefined;
      const snapshot = await this.readSnapshot(JSON.parse(text) as Manifest);
      this.manifestText = text;
      return snapshot;
    } catch {
      // The server has everything that the cache had, and the next sync replaces it.
      return undefined;
    }
  }

  /** Writes only the months that changed. */
  async write({ ledger, ...position }: Snapshot): Promise<void> {
    const present = new Set(await this.storage.keys());
    const stored = new Map<AnyBucket, ChunkKeys>();
    const writes: (() => Promise<void>)[] = [];
    const keysOf = (bucket: AnyBucket): ChunkKeys => {
      let keys = this.stored.get(bucket);
      if (!keys?.every((key) => present.has(key))) {
        keys = encodeChunks(bucket.values()).map((chunk) => {
          const key = this.newKey();
          writes.push(() => this.storage.write(key, chunk));
          return key;
        });
      }
      stored.set(bucket, keys);
      return keys;
    };
    const keysOfShelf = (shelf: Shelf<{ id: string }>): ShelfKeys =>
      [...shelf].map(([month, bucket]) => [month, keysOf(bucket)]);
    const manifest: Manifest = {
      format: FORMAT,
      ...position,
      profile: ledger.profile,
      jobTypes: keysOf(ledger.jobTypes),
      jobs: keysOfShelf(ledger.jobs),
      entries: keysOfShelf(ledger.entries),
      payouts: keysOfShelf(ledger.payouts),
    };

    const text = JSON.stringify(manifest);
    const named = new Set([MANIFEST, ...[...stored.values()].flat()]);
    try {
      for (const write of writes) await write();
      await this.storage.write(MANIFEST, text);
    } catch (failure) {
      // Half a snapshot would only take room that the queue needs.
      await this.storage.remove([...named].filter((key) => !present.has(key)));
      throw failure;
    }
    this.stored = stored;
    this.manifestText = text;
    await this.storage.remove([...present].filter((key) => !named.has(key)));
  }

  private async readSnapshot(manifest: Manifest): Promise<Snapshot> {
    const { format, profile, jobTypes, jobs, entries, payouts, ...position } = manifest;
    if (format !== FORMAT) throw new Error(`Unknown cache format ${format}`);
    const inMemory = new Map([...this.stored].map(([bucket, keys]) => [keys.join(), bucket]));
    const unread = [jobTypes, ...[...jobs, ...entries, ...payouts].map(([, keys]) => keys)]
      .filter((keys) => !inMemory.has(keys.join()))
      .flat();
    const texts = new Map((await this.storage.read(unread)).map((text, index) => [unread[index], text]));
    const textOf = (key: string): string => {
      const text = texts.get(key);
      if (!text) throw new Error(`Missing chunk ${key}`);
      return text;
    };

    const stored = new Map<AnyBucket, ChunkKeys>();
    const bucket = <T>(keys: ChunkKeys): Bucket<T> => {
      const records = inMemory.get(keys.join()) ?? decodeChunks(keys.map(textOf));
      stored.set(records, keys);
      return records as Bucket<T>;
    };
    const shelf = <T>(months: ShelfKeys): Shelf<T> =>
      new Map(months.map(([month, keys]) => [month, bucket(keys)]));
    const ledger: Ledger = {
      profile,
      jobTypes: bucket(jobTypes),
      jobs: shelf(jobs),
      entries: shelf(entries),
      payouts: shelf(payouts),
    };
    this.stored = stored;
    return { ledger, ...position };
  }
}
