import type { Random } from '@tracker/core/testing/random';

import type { Fetch } from '../../../mobile/services/api';
import { batchIn, type Reply, type Request, type WatchedServer } from './watched-server';

const MISHAPS = [
  'dropped requests',
  'dropped replies',
  'duplicates',
  'late requests',
  '500s before the commit',
  '500s after the commit',
  'login pages',
] as const;

const SERVER_ERROR: Reply = {
  status: 500,
  isFromApi: true,
  text: '{"code":"server_error","message":"Try again"}',
};
const LOGIN_PAGE: Reply = { status: 200, isFromApi: false, text: '<h1>Accept the terms</h1>' };

/** Holds every request and reply until `step` moves one on, so the seed alone decides their order. */
export class Network {
  mishapRate: number;
  /** The key of a write that always gets a 500. */
  failingKey?: string;

  private readonly inFlight: (() => Promise<void>)[] = [];
  private readonly heldBack: Request[] = [];
  private readonly server: WatchedServer;
  private readonly random: Random;
  private readonly count: (event: string) => void;

  constructor(server: WatchedServer, random: Random, count: (event: string) => void) {
    this.server = server;
    this.random = random;
    this.count = count;
    this.mishapRate = random.pick([0.05, 0.2, 0.4]);
  }

  get isBusy(): boolean {
    return this.inFlight.length > 0;
  }

  readonly fetch: Fetch = async (address, init) => {
    // Small pages, so that devices often see the feed stop partway through a command's records.
    const url = address.includes('/changes?')
      ? `${address}&limit=${this.random.pick([3, 10, 500])}`
      : address;
    const reply = await new Promise<Reply | null>((answer) => {
      this.inFlight.push(async () => {
        const outcome = await this.deliver({ ...init, url } as Request);
        this.inFlight.push(async () => answer(outcome));
      });
    });
    if (!reply) throw new Error('Network request failed');
    return {
      status: reply.status,
      headers: new Headers(reply.isFromApi ? { 'Commission-Tracker-Api': '1' } : {}),
      json: async () => JSON.parse(reply.text) as unknown,
    };
  };

  async step(): Promise<void> {
    await this.takeAny(this.inFlight)?.();
  }

  async releaseLateRequest(): Promise<void> {
    const request = this.takeAny(this.heldBack);
    if (request) await this.server.handle(request);
  }

  /** No request lingers for as long as a restore takes. */
  dropLateRequests(): void {
    this.heldBack.length = 0;
  }

  private takeAny<T>(items: T[]): T | undefined {
    return items.splice(this.random.between(0, items.length - 1), 1)[0];
  }

  private async deliver(request: Request): Promise<Reply | null> {
    const { server, random } = this;
    const keys = [request.headers['Idempotency-Key'], ...batchIn(request).map(({ key }) => key)];
    if (this.failingKey && keys.includes(this.failingKey)) return SERVER_ERROR;
    if (!random.chance(this.mishapRate)) return server.handle(request);
    const mishap = random.pick(MISHAPS);
    this.count(mishap);
    switch (mishap) {
      case 'dropped requests':
        return null;
      case 'dropped replies':
        return server.handle(request).then(() => null);
      case 'duplicates':
        return server.handle(request).then(() => server.handle(request));
      case 'late requests':
        this.heldBack.push(request);
        return null;
      case '500s before the commit':
        return SERVER_ERROR;
      case '500s after the commit':
        return server.handle(request).then(() => SERVER_ERROR);
      case 'login pages':
        return LOGIN_PAGE;
    }
  }
}
