import { AppState } from 'react-native';

/** Gives the function that stops listening. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}
