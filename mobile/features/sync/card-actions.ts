import type { Command } from '@tracker/core/rules/commands';
import type { Write } from '@tracker/core/sync/write';

import { reportFailure } from '@/components/errors';
import { toast } from '@/components/toast-messages';
import { closeRefused, reopenRefused, sendRefused } from '@/store/sync-actions';

export function sendCard(card: Write, commands: readonly Command[], done: string): void {
  reportFailure(sendRefused(card, commands).then(() => toast(done)));
}

export function dropCard(card: Write, done: string): void {
  const undo = { action: (): Promise<void> => reopenRefused(card), done: 'Listed again' };
  reportFailure(closeRefused([card]).then(() => toast(done, undo)));
}
