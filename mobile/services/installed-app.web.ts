import { onForeground } from './foreground';

/** The service worker keeps the app's files; a new release is fetched now and used at the next start. */
export function keepAvailableOffline(): void {
  if (__DEV__ || !isSecureContext) return;
  // Asks the browser not to evict the queue when it wants room.
  void navigator.storage.persist();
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
