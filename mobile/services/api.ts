import type { AuthAction, AuthBody } from '@tracker/core/api/auth-schemas';
import { API_PREFIX, type BatchReply, type ChangesPage, type Session } from '@tracker/core/api/protocol';
import { routeOf } from '@tracker/core/api/routes';
import { upgradeChanges } from '@tracker/core/records/upgrade';
import { verbOf, type Command } from '@tracker/core/rules/commands';
import type { Write } from '@tracker/core/sync/write';
import { Refusal, type ErrorBody } from '@tracker/core/values/refusal';

export type SignInAction = 'register' | 'login';

export type Delivery = Pick<Write, 'key' | 'actedAt' | 'command'>;

/** Every call fails with a Refusal if the API answered with an error, and with Unreachable if it didn't answer. */
export interface Api {
  signIn<A extends SignInAction>(action: A, body: AuthBody<A>): Promise<Session>;
  account<A extends Exclude<AuthAction, SignInAction>>(
    action: A,
    body: AuthBody<A>,
    token?: string,
  ): Promise<{ email?: string }>;
  /** Gives the cursor after the write. `lastSeen` is a cursor that the server must still know, or it answers 410. */
  send(token: string, delivery: Delivery, lastSeen?: string): Promise<string>;
  /** Stops before the first write that the server refuses. */
  sendBatch(token: string, deliveries: readonly Delivery[], lastSeen?: string): Promise<BatchReply>;
  changes(
    token: string,
    since: string | null,
    options?: { lastSeen?: string; limit?: number },
  ): Promise<ChangesPage>;
}

export class Unreachable extends Error {
  readonly timedOut: boolean;

  constructor(timedOut: boolean = false) {
    super(timedOut ? 'The server took too long to answer. Try again' : 'No connection');
    this.timedOut = timedOut;
  }
}

export type Fetch = (
  url: string,
  request: RequestInit,
) => Promise<Pick<Response, 'status' | 'headers' | 'json'>>;

interface Call {
  token?: string;
  body?: object;
  lastSeen?: string;
  headers?: Record<string, string>;
}

export const TIMEOUT_MS = 15_000;

function requestBodyOf({ type, id, body, seen, restores }: Command): object {
  return { ...body, ...(verbOf(type) === 'create' && { id }), seen, restores };
}

export function httpApi(address: string, fetcher: Fetch = (url, request) => fetch(url, request)): Api {
  async function exchange(path: string, request: RequestInit): Promise<{ status: number; answer: unknown }> {
    const reply = await fetcher(address + API_PREFIX + path, request);
    // A Wi-Fi login page or a proxy can answer anything, even 200 or 404, without the write arriving.
    if (!reply.headers.has('Commission-Tracker-Api')) throw new Unreachable();
    return { status: reply.status, answer: await reply.json() };
  }

  async function call<T>(method: string, path: string, { token, body, lastSeen, headers }: Call): Promise<T> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    // On Android, Expo's fetch may never settle the reading of a body that was aborted.
    const timedOut = new Promise<never>((_resolve, reject) =>
      timeout.signal.addEventListener('abort', reject),
    );
    const answered = exchange(path, {
      method,
      signal: timeout.signal,
      body: body && JSON.stringify(body),
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(lastSeen && { 'Last-Seen': lastSeen }),
        ...headers,
      },
    });
    const { status, answer } = await Promise.race([answered, timedOut])
      .catch(() => Promise.reject(new Unreachable(timeout.signal.aborted)))
      .finally(() => clearTimeout(timer));
    if (status >= 400) throw new Refusal(status, answer as ErrorBody);
    return answer as T;
  }

  return {
    signIn: (action, body) => call('POST', `/auth/${action}`, { body }),
    account: (action, body, token) => call('POST', `/auth/${action}`, { token, body }),
    async send(token, { key, actedAt, command }, lastSeen) {
      const { method, path } = routeOf(command.type);
      const { cursor } = await call<{ cursor: string }>(method, path.replace(':id', command.id), {
        token,
        lastSeen,
        body: requestBodyOf(command),
        headers: { 'Idempotency-Key': key, 'Acted-At': actedAt },
      });
      return cursor;
    },
    sendBatch(token, deliveries, lastSeen) {
      const writes = deliveries.map(({ key, actedAt, command }) => ({
        type: command.type,
        id: command.id,
        body: requestBodyOf(command),
        key,
        actedAt,
      }));
      return call('POST', '/batch', { token, lastSeen, body: { writes } });
    },
    async changes(token, since, { lastSeen, limit } = {}) {
      const query = new URLSearchParams({
        entries: 'manual',
        ...(since && { since }),
        ...(limit && { limit: String(limit) }),
      });
      const page = await call<ChangesPage>('GET', `/changes?${query}`, { token, lastSeen });
      return { ...page, ...upgradeChanges(page) };
    },
  };
}
