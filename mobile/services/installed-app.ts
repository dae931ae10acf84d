import { reloadAppAsync } from 'expo';

/** A phone build opens offline as it is. */
export function keepAvailableOffline(): void {}

export function restartApp(): void {
  void reloadAppAsync();
}
