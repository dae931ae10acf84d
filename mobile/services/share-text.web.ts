import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!(await setStringAsync(text))) throw new Error("The browser wouldn't copy it");
  return 'copied';
}
