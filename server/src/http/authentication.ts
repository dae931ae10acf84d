import type { FastifyRequest } from 'fastify';

import { signedOut } from '../accounts/accounts';
import { checkToken } from '../accounts/tokens';
import type { TokenRow } from '../database/tables';
import type { Services } from '../services';
import type { Api } from './api';

const SIGN_IN = 'signIn';

/** Every route of `api` needs a token from here on. It is checked before the body is read. */
export function requireSignIn(api: Api, { db, clock }: Services): void {
  api.decorateRequest(SIGN_IN, null);
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  api.addHook('onRequest', async (request) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    if (!token) throw signedOut();
    request.setDecorator(SIGN_IN, await checkToken(db, token, clock().getTime()));
  });
}

export function signInOf(request: FastifyRequest): TokenRow {
  return request.getDecorator<TokenRow>(SIGN_IN);
}

export function accountIdOf(request: FastifyRequest): string {
  return signInOf(request).account_id;
}
