import { addNetworkStateListener } from 'expo-network';

export function onNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
