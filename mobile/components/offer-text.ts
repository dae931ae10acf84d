import { shareText } from '@/services/share-text';

import { reportFailure } from './errors';
import { toast } from './toast-messages';

/** `what` starts the confirmation, where the text is copied. */
export function confirmCopied(what: string): (how: 'shared' | 'copied') => void {
  return (how) => how === 'copied' && toast(`${what} copied`);
}

export function offerText(what: string, text: string): void {
  reportFailure(shareText(text).then(confirmCopied(what)));
}
