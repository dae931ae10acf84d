import type { AuthAction, AuthBody } from '@tracker/core/api/auth-schemas';
import { API_PREFIX, type ChangesPage, type Session } from '@tracker/core/api/protocol';
import { routeOf } from '@tracker/core/api/routes';
import { upgradeChanges } from '@tracker/core/records/upgrade';
import { verbOf, type Command } from '@tracker/core/rules/commands';
import type { Moment } from '@tracker/core/values/days';
import { Refusal, type ErrorBody } from '@tracker/core/values/refusal';

export type SignInAction = 'register' | 'login';

export interface Delivery {
  /** The idempotency key: the same for every attempt at this write. */
  key: string;
  actedAt: Moment;
  command: Command;
}

/** Every call fails with a Refusal if the API answered with an error, and with Unreachable if it didn't answer. */
export interface Api {
  signIn<A extends SignInAction>(action: A, body: AuthBody<A>): Promise<Session>;
  account<A extends Exclude<AuthAction, SignInAction>>(
    action: A,
    body: AuthBody<A>,
    token?: string,
  ): Promise<void>;
  send(token: string, delivery: Delivery): Promise<void>;
  changes(token: string, since: string | null): Promise<ChangesPage>;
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
  headers?: Record<string, string>;
}

export const TIMEOUT_MS = 15_000;

export function httpApi(address: string, fetcher: Fetch = (url, request) => fetch(url, request)): Api {
  async function call<T>(method: string, path: string, { token, body, headers }: Call): Promise<T> {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
    let status: number;
    let answer: unknown;
    try {
      const reply = await fetcher(address + API_PREFIX + path, {
        method,
        signal: timeout.signal,
        body: body && JSON.stringify(body),
        headers: {
          ...(body && { 'Content-Type': 'application/json' }),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      // A Wi-Fi login page or a proxy can answer anything, even 200 or 404, without the write arriving.
      if (!reply.headers.has('Commission-Tracker-Api')) throw new Unreachable();
      status = reply.status;
      answer = await reply.json();
    } catch {
      throw new Unreachable(timeout.signal.aborted);
    } finally {
      clearTimeout(timer);
    }
    if (status >= 400) throw new Refusal(status, answer as ErrorBody);
    return answer as T;
  }

  return {
    signIn: (action, body) => call('POST', `/auth/${action}`, { body }),
    async account(action, body, token) {
      await call('POST', `/auth/${action}`, { token, body });
    },
    async send(token, { key, actedAt, command: { type, id, body } }) {
      const { method, path } = routeOf(type);
      await call(method, path.replace(':id', id), {
        token,
        body: method === 'DELETE' ? undefined : { ...body, ...(verbOf(type) === 'create' && { id }) },
        headers: { 'Idempotency-Key': key, 'Acted-At': actedAt },
      });
    },
    async changes(token, since) {
      const path = `/changes?entries=manual${since ? `&since=${encodeURIComponent(since)}` : ''}`;
      const page = await call<ChangesPage>('GET', path, { token });
      return { ...page, ...upgradeChanges(page) };
    },
  };
}
