import { emptyLedger } from '@tracker/core/ledger/ledger';
import type { Random } from '@tracker/core/testing/random';

import { httpApi } from '../../../mobile/services/api';
import { Client } from '../../../server/testing/client';
import { rememberRows } from '../../../server/testing/roll-back';
import type { TestServer } from '../../../server/testing/test-server';
import type { OnServer } from './checks';
import type { WatchedServer } from './watched-server';

const PASSWORD = 'brass tumbler 42';
const LOSSES = ['restores', 'rolled-back files', 'rolled-back files', 'emptied data folders'] as const;

/** Whoever runs the server: makes the account and backups, and loses data. */
export class Host {
  readonly login: { email: string; password: string };

  private readonly backups: (() => Promise<void>)[] = [];

  constructor(
    private readonly server: TestServer,
    private readonly url: string,
    private readonly watched: WatchedServer,
  ) {
    this.login = { email: watched.email, password: PASSWORD };
  }

  async register(): Promise<void> {
    const { profile } = await httpApi(this.url).signIn('register', { name: 'Sam', ...this.login });
    this.watched.past = { start: emptyLedger(profile), effects: [] };
  }

  async backUp(): Promise<void> {
    const { start, effects } = this.watched.past;
    const past = { start, effects: [...effects] };
    const rollBack = await rememberRows(this.server.db, start.profile.uid);
    this.backups.push(async () => {
      await rollBack();
      this.watched.past = { ...past, effects: [...past.effects] };
    });
  }

  /** Says how. */
  async loseData(random: Random): Promise<string> {
    const loss = random.pick(LOSSES);
    if (loss === 'emptied data folders') await this.deleteAccount().then(() => this.register());
    else await random.pick(this.backups)();
    if (loss === 'restores') await this.server.db.deleteFrom('tokens').execute();
    return loss;
  }

  async read(): Promise<OnServer> {
    const { token, profile } = await httpApi(this.url).signIn('login', this.login);
    return { profile, records: await new Client(this.url, token).records() };
  }

  async deleteAccount(): Promise<void> {
    await this.server.db.deleteFrom('accounts').where('email', '=', this.login.email).execute();
  }
}
