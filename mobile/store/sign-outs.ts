/** Sign-outs that the server hasn't heard of. Only a token's digest is kept, which opens nothing. */
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { storage } from '@/services/storage';

import { FIRST_RETRY_MS, LONGEST_RETRY_MS } from './auto-sync';
import { api } from './this-device';

const PREFIX = 'sign-out/';

export async function rememberSignOut(token: string): Promise<void> {
  await storage.write(PREFIX + (await digestStringAsync(CryptoDigestAlgorithm.SHA256, token)), 'unsent');
}

async function sendAll(): Promise<void> {
  for (const key of (await storage.keys()).filter((one) => one.startsWith(PREFIX))) {
    await api.account('end-sign-in', { tokenDigest: key.slice(PREFIX.length) });
    await storage.remove([key]);
  }
}

/** Keeps trying for as long as the app runs. */
export function sendSignOuts(retryMs: number = FIRST_RETRY_MS): void {
  sendAll().catch(() => setTimeout(() => sendSignOuts(Math.min(retryMs * 2, LONGEST_RETRY_MS)), retryMs));
}
