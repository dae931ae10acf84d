import { addNetworkStateListener, type NetworkState } from 'expo-network';
import isEqual from 'fast-deep-equal';

/** Gives the function that stops listening. */
export function onNetworkChange(listener: () => void): () => void {
  let last: NetworkState | null = null;
  const subscription = addNetworkStateListener((state) => {
    // Android reports again whenever the signal's strength changes.
    if (!isEqual(state, last)) listener();
    last = state;
  });
  return () => subscription.remove();
}
