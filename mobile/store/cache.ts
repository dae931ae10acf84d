import {
  buildLedger,
  emptyLedger,
  newTable,
  TABLE_NAMES,
  tableOf,
  type Ledger,
  type Row,
  type TableName,
} from '@tracker/core/ledger/ledger';
import { partOf, type Part } from '@tracker/core/ledger/table';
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
  /** While the feed is read again over what is here: the cursor that had been reached before. */
  lastSeen?: string;
}

export function emptySnapshot(profile: Profile): Snapshot {
  return { ledger: emptyLedger(profile), cursor: null, progress: 0, isFirstLoad: true };
}

type AnyPart = Part<Row>;
type ChunkKeys = readonly string[];

interface Manifest extends Omit<Snapshot, 'ledger'> {
  /** The collections and fields known to the release that wrote it. */
  outline: string;
  profile: Profile;
  parts: Partial<Record<TableName, ChunkKeys[]>>;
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
    const parts = fromKeys(TABLE_NAMES, (name) => tableOf(ledger, name).parts().map(keysOfPart));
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
    const recordsIn = (keys: ChunkKeys): Row[] =>
      keys.flatMap((key) => decodeChunk(texts.get(key) ?? '') as Row[]);
    const readPart = (keys: ChunkKeys): AnyPart => {
      const part = inMemory.get(keys.join()) ?? partOf(recordsIn(keys));
      stored.set(part, keys);
      return part;
    };
    const ledger = buildLedger(upgradeRecord('profile', profile), (name) => {
      const keys = parts[name] ?? [];
      if (isCurrent || name === 'tombstones') return newTable(name, keys.map(readPart));
      return newTable(name).with(recordsIn(keys.flat()).map((record) => upgradeRecord(name, record)));
    });
    this.stored = stored;
    if (isCurrent) return { ledger, ...position };
    // Another release skipped what it didn't know while its cursor moved on.
    return { ledger, ...position, cursor: null, lastSeen: position.lastSeen ?? position.cursor ?? undefined };
  }
}
