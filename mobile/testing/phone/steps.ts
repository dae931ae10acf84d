import type { Command } from '@tracker/core/rules/commands';
import { momentOf } from '@tracker/core/values/days';

import type { Seeded } from '../stand-in';
import { Handset } from './handset';
import { launch } from './launch';
import type { RunningApp } from './running-app';

export const PASSWORD = 'brass tumbler 42';

/** A write that another device has just sent. */
export function sendElsewhere({ account }: Seeded, command: Command): void {
  account.apply({ command, actedAt: momentOf(new Date()) });
}

export async function launchSignedIn(
  commands: readonly Command[] = [],
  handset: Handset = new Handset(),
): Promise<{ app: RunningApp; user: Seeded; handset: Handset }> {
  const user = handset.signIn({ password: PASSWORD });
  for (const command of commands) sendElsewhere(user, command);
  return { app: await launch(handset), user, handset };
}

export async function register(app: RunningApp, email: string): Promise<void> {
  await app.tap('Register');
  await app.fill({ Name: 'Ana Peña', Email: email, Password: PASSWORD, 'Confirm password': PASSWORD });
  await app.tap('Register');
}

export async function signIn(app: RunningApp, email: string, password: string = PASSWORD): Promise<void> {
  await app.fill({ Email: email, Password: password });
  await app.tap('Sign in');
}
