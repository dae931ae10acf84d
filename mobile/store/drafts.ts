import type { Values } from '@tracker/core/values/objects';

import type { KeyValueStorage } from '../services/ports';
import { decode, encode } from './formats';

export interface Draft {
  /** The record being typed. Once it exists, a draft of its creation is spent. */
  id: string;
  /** Only the fields that the user changed. */
  values: Record<string, string>;
  /** The saved record that they were typed over. */
  seen?: Values;
}

/** Half-typed forms. They are held in memory too, so that an editor opens without waiting. */
export class Drafts {
  private readonly storage: KeyValueStorage;
  private readonly drafts = new Map<string, Draft>();
  private readonly onChange: () => void;

  constructor(storage: KeyValueStorage, onChange: () => void) {
    this.onChange = onChange;
    this.storage = storage;
  }

  async load(): Promise<void> {
    const names = await this.storage.keys();
    for (const [index, text] of (await this.storage.read(names)).entries()) {
      try {
        if (text) this.drafts.set(names[index] as string, decode<Draft>('draft', text));
      } catch {
        // One torn draft is no reason to lose the others.
      }
    }
  }

  all(): ReadonlyMap<string, Draft> {
    return new Map(this.drafts);
  }

  get(name: string): Draft | undefined {
    return this.drafts.get(name);
  }

  set(name: string, draft: Draft | undefined): void {
    if (!draft && !this.drafts.delete(name)) return;
    if (draft) this.drafts.set(name, draft);
    this.onChange();
    const change = draft ? this.storage.write(name, encode('draft', draft)) : this.storage.remove([name]);
    // The form still holds the text, and Save reports a full device.
    change.catch(() => undefined);
  }
}
