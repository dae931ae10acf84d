import { API_PREFIX } from '@tracker/core/api/protocol';
import type { Write } from '@tracker/core/sync/write';
import { TEST_DAY } from '@tracker/core/testing/ledgers';
import { Random } from '@tracker/core/testing/random';
import { shiftDay } from '@tracker/core/values/days';
import { Refusal } from '@tracker/core/values/refusal';

import { httpApi, Unreachable, type Api } from '../../../mobile/services/api';
import { untilIdle } from '../../../mobile/testing/signed-in';
import { TestPhone } from '../../../mobile/testing/test-phone';
import type { TestServer } from '../../../server/testing/test-server';
import { deviceFaults, serverFaults } from './checks';
import { Host } from './host';
import { Network } from './network';
import { SavedValues } from './saved-values';
import { User } from './user';
import { WatchedServer } from './watched-server';

const DEVICES = 3;
const STEPS = 300;
const MOST_STEPS_TO_REST = 5_000;

export interface Stage {
  server: TestServer;
  url: string;
  count(event: string): void;
}

/** One seed: three devices on a new account, a spell of bad luck, and then a good connection. */
export class Run {
  private readonly stage: Stage;
  private readonly random: Random;
  private readonly watched: WatchedServer;
  private readonly host: Host;
  private readonly network: Network;
  private readonly users: User[];
  private readonly values = new SavedValues();
  private readonly queued = new Map<string, Write>();
  private readonly faults: string[] = [];
  /** Either the server loses data or devices lose their caches. With both, no copy need be left. */
  private readonly losesData: boolean;

  static async play(stage: Stage, seed: number): Promise<string[]> {
    const run = new Run(stage, seed);
    await run.host.register();
    try {
      await run.suffer();
      await run.check();
    } catch (error) {
      run.faults.push(String(error));
    }
    await run.host.deleteAccount();
    return [...new Set(run.faults)];
  }

  private constructor(stage: Stage, seed: number) {
    const random = new Random(seed);
    this.stage = stage;
    this.random = random;
    this.losesData = seed % 2 === 0;
    this.watched = new WatchedServer(stage.server, `seed-${seed}@example.com`);
    this.host = new Host(stage.server, stage.url, this.watched);
    this.network = new Network(this.watched, random, stage.count);
    const api = httpApi('', this.network.fetch);
    const send: Api['send'] = (token, write, lastSeen) => {
      this.queued.set(write.key, write as Write);
      return api.send(token, write, lastSeen);
    };
    const sendBatch: Api['sendBatch'] = async (token, writes, lastSeen) => {
      for (const write of writes) this.queued.set(write.key, write as Write);
      const reply = await api.sendBatch(token, writes, lastSeen);
      stage.count(reply.accepted < writes.length ? 'batches cut short' : 'whole batches');
      return reply;
    };
    this.users = Array.from({ length: DEVICES }, () => {
      const phone = new TestPhone({ api: { ...api, send, sendBatch }, newId: () => random.uuid() });
      const offset = random.pick(['-11:00', '+00:00', '+14:00']);
      phone.clock = `${shiftDay(TEST_DAY, random.pick([0, 0, -3, 2]))}T09:00:00${offset}`;
      return new User(phone, random, this.values, stage.count);
    });
  }

  private async suffer(): Promise<void> {
    const { random, network } = this;
    await this.reconnect();
    await this.host.backUp();
    for (let step = 0; step < STEPS; step++) {
      const user = random.pick(this.users);
      if (user.phone.life.isOver) {
        this.stage.count('kills');
        await user.phone.restart();
      }
      if (random.chance(network.isBusy ? 0.65 : 0)) await network.step();
      else await this.act(user);
      await untilIdle();
    }
  }

  private async act(user: User): Promise<void> {
    const { random, network } = this;
    const { phone } = user;
    const roll = random.between(1, 110);
    if (phone.state.phase !== 'signedIn' || roll <= 24) this.connect(phone);
    else if (roll <= 27) await this.reconnect();
    else if (roll <= 79) await phone.life.outlast(user.save());
    else if (roll <= 91) await phone.life.outlast(user.reviewNotSynced());
    else if (roll <= 97) phone.life.killAfterWrites(random.between(0, 7));
    else if (roll <= 99) phone.life.kill();
    else if (roll <= 103) await network.releaseLateRequest();
    else if (roll <= 104) network.failingKey = phone.state.waiting.at(-1)?.key;
    else await (this.losesData ? this.harmServer() : this.harmDevice(phone));
  }

  private async harmServer(): Promise<void> {
    if (this.random.chance(0.65)) return this.host.backUp();
    this.network.dropLateRequests();
    this.stage.count(await this.host.loseData(this.random));
  }

  private async harmDevice(phone: TestPhone): Promise<void> {
    if (this.random.chance(0.6)) return void (phone.storage.isFull = this.random.chance(0.5));
    this.stage.count('expired tokens');
    const headers = { Authorization: `Bearer ${phone.device.account.session.token}` };
    await this.watched.handle({ method: 'POST', url: `${API_PREFIX}/auth/logout`, headers });
  }

  /** Starts a sync or a sign-in, which then waits on the network. */
  private connect(phone: TestPhone): void {
    const attempt =
      phone.state.phase === 'signedIn' ? phone.device.sync() : phone.auth.signIn('login', this.host.login);
    attempt.catch((error: unknown) => {
      const isExpected = error instanceof Unreachable || (error instanceof Refusal && error.status === 500);
      if (!isExpected) this.faults.push(String(error));
    });
  }

  private async drain(): Promise<void> {
    await untilIdle();
    for (let step = 0; this.network.isBusy; step++) {
      if (step === MOST_STEPS_TO_REST) throw new Error('The devices never stop calling the server');
      await this.network.step();
      await untilIdle();
    }
  }

  private async reconnect(turns: number = 1): Promise<void> {
    for (let turn = 0; turn < turns; turn++) {
      for (const { phone } of this.users) this.connect(phone);
      await this.drain();
    }
  }

  private async check(): Promise<void> {
    const { faults, users, stage, watched } = this;
    this.network.mishapRate = 0;
    this.network.failingKey = undefined;
    for (const { phone } of users) {
      phone.life.killAfterWrites(Infinity);
      phone.storage.isFull = false;
      if (phone.life.isOver) await phone.restart();
    }
    await this.drain();
    // To learn of an expiry, to sign in, to send, and to hear what the others sent.
    await this.reconnect(5);
    // Typing that rests on a lost version is listed only once that is dealt with.
    for (let user; (user = users.find((one) => one.hasLostWork)); await this.reconnect(2))
      await user.reviewNotSynced();

    const onServer = await this.host.read();
    for (const { phone } of users) {
      faults.push(...deviceFaults(phone.state, onServer));
      await phone.restart();
      faults.push(...deviceFaults(phone.state, onServer).map((fault) => `after a restart, ${fault}`));
      phone.state.refused.forEach(() => stage.count('writes listed'));
    }
    watched.past.effects.forEach(() => stage.count('writes applied'));
    faults.push(...serverFaults(watched.past, users, this.queued, onServer));
    faults.push(
      ...this.values.faults(
        onServer,
        users.flatMap(({ phone }) => phone.state.refused),
        watched.removedByRules,
        stage.count,
      ),
    );
  }
}
