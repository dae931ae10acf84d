import type { Columns } from '@tracker/core/imports/headings';
import type { Layout } from '@tracker/core/imports/layout';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { storage } from '@/services/storage';

export type Appearance = 'system' | 'light' | 'dark';

/** Choices for this device, not for the account. */
export interface Preferences {
  appearance: Appearance;
  /** The accounts that answered the Dashboard's question about pay, by `createdAt`, which names nobody. */
  termsOfferedTo: string[];
  /** The columns that the user chose, by a digest of the file's headings. */
  importColumns: Record<string, Columns>;
  /** How the user settled such a file's doubts. Read another way, its rows would come in twice. */
  importChoices: Record<string, Partial<Layout>>;
}

const preferences = createStore<Preferences>()(
  persist(
    (): Preferences => ({ appearance: 'system', termsOfferedTo: [], importColumns: {}, importChoices: {} }),
    {
      name: 'preferences',
      skipHydration: true,
      storage: createJSONStorage(() => ({
        async getItem(name) {
          // Format 1 held the appearance alone, under a key of its own.
          const [stored, appearance] = await storage.read([name, 'appearance']);
          return stored ?? (appearance ? JSON.stringify({ state: { appearance } }) : null);
        },
        setItem: storage.write,
        removeItem: (name) => storage.remove([name]),
      })),
    },
  ),
);

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(preferences, (all) => all[name]);
}

export async function loadPreferences(): Promise<void> {
  await preferences.persist.rehydrate();
  // It resolves after a failure too.
  if (!preferences.persist.hasHydrated()) throw new Error("This device's storage can't be read");
}

/** Rejects if they can't be stored. */
export async function setPreferences(chosen: Partial<Preferences>): Promise<void> {
  await preferences.setState(chosen);
}
