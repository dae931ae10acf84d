/** What the app's shell starts. Each `start…` gives the function that stops it. */
import { keepInSync } from './auto-sync';
import { loadPreferences } from './preferences';
import { sendSignOuts } from './sign-outs';
import { device } from './this-device';

export async function loadStore(): Promise<void> {
  await Promise.all([loadPreferences(), device.restore()]);
  sendSignOuts();
}

export function startSyncing(): () => void {
  return keepInSync(device);
}
