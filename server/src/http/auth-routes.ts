import { normalizeIP } from '@fastify/rate-limit';
import { AUTH_SCHEMAS, type AuthAction, type AuthBody } from '@tracker/core/api/auth-schemas';
import { RESET_MAIL_NOTICE } from '@tracker/core/api/protocol';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { changeEmail, changePassword, deleteAccount } from '../accounts/credentials';
import { checkResetLink, resetPassword } from '../accounts/reset';
import { mailResetLink } from '../accounts/reset-mail';
import { logIn, register } from '../accounts/sign-in';
import { THROTTLE_WINDOW } from '../accounts/throttle';
import { revokeToken } from '../accounts/tokens';
import type { Services } from '../services';
import type { Api } from './api';
import { signInOf } from './authentication';
import { acknowledgementSchema, sessionSchema } from './reply-schemas';

/** Requests allowed from one network address in a window. A whole firm may share an address. */
export const ADDRESS_LIMITS: Partial<Record<AuthAction, number>> = {
  register: 30,
  login: 100,
  'forgot-password': 20,
  'end-sign-in': 100,
  'check-reset-link': 100,
  'reset-password': 30,
  'change-email': 30,
  'change-password': 30,
  'delete-account': 30,
};

const REPLIES: Partial<Record<AuthAction, [status: number, schema: z.ZodType]>> = {
  register: [201, sessionSchema],
  login: [200, sessionSchema],
  'check-reset-link': [200, z.object({ email: z.string() })],
};

function addRoute<A extends AuthAction>(
  api: Api,
  action: A,
  summary: string,
  handle: (body: AuthBody<A>, request: FastifyRequest) => Promise<object | void>,
): void {
  const [status, replySchema] = REPLIES[action] ?? [200, acknowledgementSchema];
  const max = ADDRESS_LIMITS[action];
  const body: z.ZodType = AUTH_SCHEMAS[action];
  api.post(`/auth/${action}`, {
    schema: { summary, tags: ['auth'], body, response: { [status]: replySchema } },
    config: { rateLimit: max ? { max, timeWindow: THROTTLE_WINDOW } : false },
    handler: async (request, reply) => {
      const answer = await handle(request.body as AuthBody<A>, request);
      return reply.code(status).send(answer ?? {});
    },
  });
}

export function addVisitorRoutes(api: Api, services: Services): void {
  addRoute(api, 'register', 'Create an account and sign in', (body, request) =>
    register(services, body, normalizeIP(request.ip)),
  );
  addRoute(api, 'login', 'Sign in', (body, request) => logIn(services, body, normalizeIP(request.ip)));
  addRoute(api, 'forgot-password', 'Mail a reset link', async ({ email }) => {
    // Nothing is looked up before the reply, so neither its words nor its timing depend on the address.
    void services.background.start('send a reset mail', () => mailResetLink(services, email));
    return { message: RESET_MAIL_NOTICE };
  });
  addRoute(api, 'end-sign-in', "End a sign-in by its token's SHA-256", ({ tokenDigest }) =>
    revokeToken(services.db, { digest: Buffer.from(tokenDigest, 'hex').toString('base64url') }),
  );
  addRoute(api, 'check-reset-link', 'Say whose a reset link is', ({ token }) =>
    checkResetLink(services, token),
  );
  addRoute(api, 'reset-password', 'Set a password with a reset link', (body) =>
    resetPassword(services, body),
  );
}

export function addAccountRoutes(api: Api, services: Services): void {
  addRoute(api, 'logout', 'End this sign-in', (_body, request) =>
    revokeToken(services.db, signInOf(request)),
  );
  addRoute(api, 'change-password', 'Change the password and end the other sign-ins', (body, request) =>
    changePassword(services, signInOf(request), body),
  );
  addRoute(api, 'change-email', 'Change the email and end the other sign-ins', (body, request) =>
    changeEmail(services, signInOf(request), body),
  );
  addRoute(api, 'delete-account', 'Delete the account and all its records', (body, request) =>
    deleteAccount(services, signInOf(request), body),
  );
}
