import { reloadAppAsync } from 'expo';

/** A phone build opens offline as it is. */
export function keepAvailableOffline(): void {}

/** A phone keeps an app's storage for as long as it is installed. */
export async function keepStorage(): Promise<boolean> {
  return true;
}

export function restartApp(): void {
  void reloadAppAsync();
}
