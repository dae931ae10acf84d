import { create } from 'zustand';

import { storage } from '@/services/storage';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const KEY = 'appearance';

/** A choice for this device, not for the account. */
export const useAppearance = create<Appearance>(() => 'system');

export async function loadAppearance(): Promise<void> {
  const [stored] = await storage.read([KEY]);
  useAppearance.setState(APPEARANCES.find((appearance) => appearance === stored) ?? 'system', true);
}

export async function chooseAppearance(appearance: Appearance): Promise<void> {
  useAppearance.setState(appearance, true);
  await storage.write(KEY, appearance);
}
