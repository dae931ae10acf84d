import { API_PREFIX, type ChangesPage } from '@tracker/core/api/protocol';
import { routeOf } from '@tracker/core/api/routes';
import type { RecordLists } from '@tracker/core/records/changes';
import { COLLECTIONS, definitionOf, type Collection, type RecordOf } from '@tracker/core/records/collections';
import { verbOf, type Command } from '@tracker/core/rules/commands';
import { LIMITS } from '@tracker/core/values/limits';

export interface Answer<T> {
  status: number;
  headers: Headers;
  /** Undefined unless the reply is JSON. */
  body: T;
  text: string;
}

type HeaderValues = Record<string, string>;

/** Calls the API over HTTP as one user, or as a visitor. A string body is sent as it is. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async call<T = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderValues = {},
  ): Promise<Answer<T>> {
    const response = await fetch(this.url + API_PREFIX + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    // Not `response.text()`, which drops a byte-order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get('content-type')?.startsWith('application/json') && text !== '';
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : undefined,
      text,
    };
  }

  get<T = unknown>(path: string): Promise<Answer<T>> {
    return this.call('GET', path);
  }

  post<T = unknown>(path: string, body?: unknown, headers?: HeaderValues): Promise<Answer<T>> {
    return this.call('POST', path, body, headers);
  }

  send<T = unknown>({ type, id, body, ...extras }: Command, headers?: HeaderValues): Promise<Answer<T>> {
    const { method, path } = routeOf(type);
    return this.call(
      method,
      path.replace(':id', id),
      { ...(verbOf(type) === 'create' && { id }), ...body, ...extras },
      headers,
    );
  }

  async list<C extends Collection>(collection: C): Promise<RecordOf[C][]> {
    const records: RecordOf[C][] = [];
    for (let after: string | null = ''; after !== null;) {
      const path: string = `${definitionOf(collection).path}?limit=${LIMITS.pageSize}${after && `&after=${after}`}`;
      const page = succeeded(await this.get<{ items: RecordOf[C][]; next: string | null }>(path));
      records.push(...page.items);
      after = page.next;
    }
    return records;
  }

  async records(): Promise<RecordLists> {
    const lists = await Promise.all(
      COLLECTIONS.map(async (collection) => [collection, await this.list(collection)]),
    );
    return Object.fromEntries(lists) as RecordLists;
  }

  /** Follows the change feed to its end, and gives the cursor reached. */
  async pull(
    query: HeaderValues = {},
    onPage: (page: ChangesPage) => void = () => undefined,
  ): Promise<string> {
    const page = succeeded(await this.get<ChangesPage>(`/changes?${new URLSearchParams(query)}`));
    onPage(page);
    return page.more ? this.pull({ ...query, since: page.next }, onPage) : page.next;
  }
}

export function succeeded<T>({ status, body, text }: Answer<T>): T {
  if (status >= 300) throw new Error(`The API answered ${status}: ${text}`);
  return body;
}
