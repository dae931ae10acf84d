import { onForeground } from './foreground';

let isStorageKept: Promise<boolean> | undefined;

/** Asks the browser never to evict the queue, and gives its answer. It asks once, since Firefox asks the user. */
export async function keepStorage(): Promise<boolean> {
  return isSecureContext && (isStorageKept ??= navigator.storage.persist());
}

/** The service worker keeps the app's files; a new release is fetched now and used at the next start. */
export function keepAvailableOffline(): void {
  if (__DEV__ || !isSecureContext) return;
  void keepStorage();
  // Registering and updating both fail offline, and are tried again at the next chance.
  const update = (): void =>
    void navigator.serviceWorker
      .register('/sw.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  update();
  onForeground(update);
}

export function restartApp(): void {
  location.reload();
}
