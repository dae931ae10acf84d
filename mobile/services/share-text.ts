import { Share } from 'react-native';

/** Hands the text to the phone's share sheet. The web copies it. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
