import { buildLedger, newTable, type Ledger } from '@tracker/core/ledger/ledger';
import { partOf, type Part } from '@tracker/core/ledger/table';
import { COLLECTIONS, type Collection, type RecordOf } from '@tracker/core/records/collections';
import type { Profile } from '@tracker/core/records/profile';
import { RECORDS_OUTLINE, upgradeRecord } from '@tracker/core/records/upgrade';
import { fromKeys } from '@tracker/core/values/objects';

import type { KeyValueStorage } from '../services/ports';
import { decodeChunk, encodeChunks } from './chunks';
import { decode, encode } from './formats';

/** The server's records as far as the change feed has been read. */
export interface Snapshot {
  ledger: Ledger;
  cursor: string | null;
  /** Below 1 while the feed has more pages. */
  progress: number;
  /** Whether the feed has yet to be read to its end for the first time. */
  isFirstLoad: boolean;
}

type AnyPart = Part<RecordOf[Collection]>;
type ChunkKeys = readonly string[];

interface Manifest extends Omit<Snapshot, 'ledger'> {
  /** The collections and fields known to the release that wrote it. */
  outline: string;
  profile: Profile;
  parts: Partial<Record<Collection, ChunkKeys[]>>;
}

const MANIFEST = 'manifest';

/**
 * Chunks are written once under new keys and the manifest that names them is written last, so the app
 * can be killed at any point and still find either the old snapshot or the new one, whole.
 */
export class Cache {
  private readonly storage: KeyValueStorage;
  private readonly newKey: () => string;
  private stored = new Map<AnyPart, ChunkKeys>();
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
      const snapshot = await this.readSnapshot(decode<Manifest>('manifest', text));
      this.manifestText = text;
      return snapshot;
    } catch {
      // The server has everything that the cache had, and the next sync replaces it.
      return undefined;
    }
  }

  /** Writes only the parts that changed. */
  async write({ ledger, ...position }: Snapshot): Promise<void> {
    const present = new Set(await this.storage.keys());
    const stored = new Map<AnyPart, ChunkKeys>();
    const chunks = new Map<string, string>();
    const keysOfPart = (part: AnyPart): ChunkKeys => {
      let keys = this.stored.get(part);
      if (!keys?.every((key) => present.has(key))) {
        keys = encodeChunks(part.values()).map((chunk) => {
          const key = this.newKey();
          chunks.set(key, chunk);
          return key;
        });
      }
      stored.set(part, keys);
      return keys;
    };
    const parts = fromKeys(COLLECTIONS, (collection) => ledger[collection].parts().map(keysOfPart));
    const manifest: Manifest = { ...position, outline: RECORDS_OUTLINE, profile: ledger.profile, parts };

    const text = encode('manifest', manifest);
    try {
      for (const [key, chunk] of chunks) await this.storage.write(key, chunk);
      await this.storage.write(MANIFEST, text);
    } catch (failure) {
      // Half a snapshot would only take room that the queue needs.
      await this.storage.remove([...chunks.keys()]);
      throw failure;
    }
    this.stored = stored;
    this.manifestText = text;
    const named = new Set([MANIFEST, ...[...stored.values()].flat()]);
    await this.storage.remove([...present].filter((key) => !named.has(key)));
  }

  private async readSnapshot({ outline, profile, parts, ...position }: Manifest): Promise<Snapshot> {
    const isCurrent = outline === RECORDS_OUTLINE;
    const inMemory = new Map([...this.stored].map(([part, keys]) => [keys.join(), part]));
    const unread = Object.values(parts)
      .flat()
      .filter((keys) => !inMemory.has(keys.join()))
      .flat();
    const texts = new Map((await this.storage.read(unread)).map((text, index) => [unread[index], text]));

    const stored = new Map<AnyPart, ChunkKeys>();
    const recordsIn = (keys: ChunkKeys): object[] => keys.flatMap((key) => decodeChunk(texts.get(key) ?? ''));
    const readPart = (keys: ChunkKeys): AnyPart => {
      const part = inMemory.get(keys.join()) ?? partOf(recordsIn(keys) as RecordOf[Collection][]);
      stored.set(part, keys);
      return part;
    };
    const ledger = buildLedger(upgradeRecord('profile', profile), (collection) => {
      const keys = parts[collection] ?? [];
      if (isCurrent) return newTable(collection, keys.map(readPart));
      return newTable(collection).with(
        recordsIn(keys.flat()).map((record) => upgradeRecord(collection, record)),
      );
    });
    this.stored = stored;
    // Another release skipped what it didn't know while its cursor moved on, so the feed is read again.
    return { ledger, ...position, cursor: isCurrent ? position.cursor : null };
  }
}
