import type { Command } from '@tracker/core/commands';
import { validateCommand } from '@tracker/core/validation';

import { device } from './this-device';

/**
 * The one way that screens write. Resolves once the command is stored on the device; throws a Refusal
 * if it is malformed or against the rules. Apart from the rest of the store so that start-up needs no zod.
 */
export async function save(command: Command): Promise<void> {
  await device.account.replica.submit(validateCommand(command));
}

export function saveProfile(body: Command<'profile.update'>['body']): Promise<void> {
  return save({ type: 'profile.update', id: device.account.session.profile.uid, body });
}
