import { API_PREFIX, type Session } from '@tracker/core/api/protocol';
import { emptyLedger } from '@tracker/core/ledger/ledger';
import type { Profile } from '@tracker/core/records/profile';
import { TEST_DAY } from '@tracker/core/testing/ledgers';
import { Random } from '@tracker/core/testing/random';
import { randomCommand } from '@tracker/core/testing/random-command';
import { shiftDay } from '@tracker/core/values/days';
import { Refusal } from '@tracker/core/values/refusal';

import { httpApi, Unreachable } from '../../../mobile/services/api';
import { StorageFailure } from '../../../mobile/store/account-storage';
import type { Write } from '../../../mobile/store/queue';
import { settle } from '../../../mobile/testing/signed-in';
import { TestPhone } from '../../../mobile/testing/test-phone';
import { Client, succeeded } from '../../../server/testing/client';
import type { TestServer } from '../../../server/testing/test-server';
import { deviceFaults, fateOf, serverFaults } from './checks';
import { Network } from './network';
import { WatchedServer } from './watched-server';

const DEVICES = 3;
const STEPS = 220;
const MOST_STEPS_TO_REST = 5_000;
const PASSWORD = 'brass tumbler 42';

export interface Stage {
  server: TestServer;
  url: string;
  count(event: string): void;
}

/** One seed: three devices on a new account, a spell of bad luck, and then a good connection. */
export class Run {
  private readonly stage: Stage;
  private readonly session: Session;
  private readonly random: Random;
  private readonly watched: WatchedServer;
  private readonly network: Network;
  /** Each phone, with the writes that it has called saved. */
  private readonly phones = new Map<TestPhone, Write[]>();
  private readonly faults: string[] = [];

  static async play(stage: Stage, seed: number): Promise<string[]> {
    const body = { name: 'Sam', email: `seed-${seed}@example.com`, password: PASSWORD };
    const session = await httpApi(stage.url).signIn('register', body);
    const run = new Run(stage, session, seed);
    try {
      await run.suffer();
      await run.check();
    } catch (error) {
      run.faults.push(String(error));
    }
    await stage.server.db.deleteFrom('accounts').where('id', '=', session.profile.uid).execute();
    return [...new Set(run.faults)];
  }

  private constructor(stage: Stage, session: Session, seed: number) {
    const random = new Random(seed);
    this.stage = stage;
    this.session = session;
    this.random = random;
    this.watched = new WatchedServer(stage.server, session.profile.uid);
    this.network = new Network(this.watched, random, stage.count);
    for (let index = 0; index < DEVICES; index++) {
      const phone = new TestPhone({ api: httpApi('', this.network.fetch), newId: () => random.uuid() });
      const offset = random.pick(['-11:00', '+00:00', '+14:00']);
      phone.clock = `${shiftDay(TEST_DAY, random.pick([0, 0, -3, 2]))}T09:00:00${offset}`;
      this.phones.set(phone, []);
    }
  }

  private async suffer(): Promise<void> {
    const { random, network } = this;
    await this.reconnect();
    for (let step = 0; step < STEPS; step++) {
      const phone = random.pick([...this.phones.keys()]);
      if (phone.life.isOver) {
        this.stage.count('kills');
        await phone.restart();
      }
      if (random.chance(network.isBusy ? 0.65 : 0)) await network.step();
      else await this.act(phone);
      await settle();
    }
  }

  private async act(phone: TestPhone): Promise<void> {
    const { random, network, stage } = this;
    const roll = random.between(1, 100);
    if (phone.state.phase !== 'signedIn' || roll <= 27) this.connect(phone);
    else if (roll <= 82) await phone.life.outlast(this.save(phone));
    else if (roll <= 89) phone.life.killAfterWrites(random.between(0, 7));
    else if (roll <= 91) phone.life.kill();
    else if (roll <= 95) await network.releaseLateRequest();
    else if (roll <= 98) phone.storage.isFull = random.chance(0.5);
    else {
      stage.count('expired tokens');
      const headers = { Authorization: `Bearer ${phone.device.account.session.token}` };
      await this.watched.handle({ method: 'POST', url: `${API_PREFIX}/auth/logout`, headers });
    }
  }

  private async save(phone: TestPhone): Promise<void> {
    const command = randomCommand(this.random, phone.state.ledger, phone.clock.slice(0, 10));
    try {
      await phone.save(command);
    } catch (error) {
      if (error instanceof StorageFailure) return this.stage.count('saves on a full device');
      if (error instanceof Refusal) return;
      throw error;
    }
    const write = phone.state.waiting.at(-1);
    if (write?.command.id !== command.id) throw new Error('A saved write is not last in the queue');
    this.phones.get(phone)?.push(write);
  }

  /** Starts a sync or a sign-in, which then waits on the network. */
  private connect(phone: TestPhone): void {
    const login = { email: this.session.profile.email, password: PASSWORD };
    const attempt =
      phone.state.phase === 'signedIn' ? phone.device.sync() : phone.auth.signIn('login', login);
    attempt.catch((error: unknown) => {
      const isExpected = error instanceof Unreachable || (error instanceof Refusal && error.status === 500);
      if (!isExpected) this.faults.push(String(error));
    });
  }

  private async drain(): Promise<void> {
    await settle();
    for (let step = 0; this.network.isBusy; step++) {
      if (step === MOST_STEPS_TO_REST) throw new Error('The devices never stop calling the server');
      await this.network.step();
      await settle();
    }
  }

  private async reconnect(turns: number = 1): Promise<void> {
    for (let turn = 0; turn < turns; turn++) {
      for (const phone of this.phones.keys()) this.connect(phone);
      await this.drain();
    }
  }

  private async check(): Promise<void> {
    const { faults, phones, session, stage, watched } = this;
    this.network.mishapRate = 0;
    for (const phone of phones.keys()) {
      phone.life.killAfterWrites(Infinity);
      phone.storage.isFull = false;
      if (phone.life.isOver) await phone.restart();
    }
    await this.drain();
    // To learn of an expiry, to sign in, to send, and to hear what the others sent.
    await this.reconnect(4);

    const client = new Client(stage.url, session.token);
    const { item: profile } = succeeded(await client.get<{ item: Profile }>('/profile'));
    const onServer = { profile, records: await client.records() };
    for (const [phone, saved] of phones) {
      faults.push(...deviceFaults(phone.state, onServer));
      await phone.restart();
      faults.push(...deviceFaults(phone.state, onServer).map((fault) => `after a restart, ${fault}`));
      for (const write of saved) {
        const fate = fateOf(write, phone.state, watched);
        if (typeof fate === 'string') stage.count(`writes ${fate}`);
        else faults.push(fate.fault);
      }
    }
    faults.push(...serverFaults(emptyLedger(session.profile), [...phones.values()], watched, onServer));
  }
}
