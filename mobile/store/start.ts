/** What the app's shell starts. Each `start…` gives the function that stops it. */
import { keepInSync } from './auto-sync';
import { loadPreferences } from './preferences';
import { device } from './this-device';

export async function loadStore(): Promise<void> {
  await Promise.all([loadPreferences(), device.restore()]);
}

export function startSyncing(): () => void {
  return keepInSync(device);
}
