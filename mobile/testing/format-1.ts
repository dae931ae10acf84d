import type { Session } from '@tracker/core/api/protocol';
import { routeOf } from '@tracker/core/api/routes';
import { COMMAND_TYPES, type Command } from '@tracker/core/rules/commands';
import { validateCommand } from '@tracker/core/rules/validation';

import accounts from '../../fixtures/format-1/accounts.json';
import device from '../../fixtures/format-1/device.json';
import requests from '../../fixtures/format-1/requests.json';
import { StandIn } from './stand-in';
import type { StandInAccount } from './stand-in-account';

const { session, ...values } = device;
const ID = /[\da-f-]{36}/;

/** What release 1.0.0 left on a device. A phone keeps the session apart, in its keychain. */
export const FORMAT_1 = { session: JSON.parse(session) as Session, values: Object.entries(values) };

function commandOf(request: { method: string; path: string; body?: object }): Command {
  const type = COMMAND_TYPES.find((candidate) => {
    const { method, path } = routeOf(candidate);
    return method === request.method && path === request.path.replace(ID, ':id');
  });
  const { id, ...body } = { id: ID.exec(request.path)?.[0] ?? FORMAT_1.session.profile.uid, ...request.body };
  return validateCommand({ type, id, body } as Command);
}

/** A stand-in that has accepted the same writes as that device's server. */
export function format1Server(): { api: StandIn; account: StandInAccount } {
  const api = new StandIn();
  const account = api.adopt(FORMAT_1.session, accounts.sqlite.sam.password);
  for (const request of requests.filter((sent) => sent.account === 'sam' && sent.status < 300)) {
    account.receive({ command: commandOf(request), actedAt: request.actedAt, key: request.key });
  }
  const [, manifest = ''] = FORMAT_1.values.find(([key]) => key.endsWith('/manifest')) ?? [];
  account.continueFrom((JSON.parse(manifest) as { cursor: string }).cursor);
  return { api, account };
}
