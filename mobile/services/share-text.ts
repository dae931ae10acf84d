import { Share } from 'react-native';

import { openShareSheet } from './share-sheet';

/** Hands the text to the phone's share sheet. The web copies it. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await openShareSheet(async () => ({ message: text }), Share.share);
  return 'shared';
}
