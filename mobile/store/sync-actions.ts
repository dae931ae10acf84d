/** What the user can do about writes that didn't sync. A card is one record's refused writes, merged. */
import type { Command } from '@tracker/core/rules/commands';
import { closeCards, resend, setAside } from '@tracker/core/sync/not-synced';
import type { Write } from '@tracker/core/sync/write';

import { device } from './this-device';

export function findRefused(key: string | undefined): Write | undefined {
  return device.state.getState().refused.find((card) => card.key === key);
}

/** Takes the cards off the list, because they were put right or given up. What depended on them follows. */
export function closeRefused(cards: readonly Write[]): Promise<void> {
  return device.account.replica.editQueue((edit) => closeCards(edit, cards));
}

/** Lists a card again that was just closed. */
export function reopenRefused({ refusal, ...card }: Write): Promise<void> {
  return device.account.replica.editQueue((edit) => refusal && edit.hold(card, refusal));
}

/** `commands` come from the review that the user saw. */
export function sendRefused(card: Write, commands: readonly Command[]): Promise<void> {
  return device.account.replica.editQueue((edit) => resend(edit, card, commands));
}

export function putBackLost(): Promise<void> {
  return device.account.replica.putBack();
}

export async function setStuckAside(write: Write): Promise<void> {
  await device.account.replica.editQueue((edit) => setAside(edit, write));
  void device.sync();
}
