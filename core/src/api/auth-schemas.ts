import { z } from 'zod';

import { requiredText } from '../records/schemas';
import { LIMITS } from '../values/limits';

const email = requiredText(LIMITS.email)
  .toLowerCase()
  .regex(/^[^\s@,;:<>()"]+@[^\s@,;:<>()".]+(?:\.[^\s@,;:<>()".]+)+$/, 'Enter an email like name@example.com');

const anyPassword = z
  .string('Required')
  .min(1, 'Required')
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);

/** The server also refuses the most common passwords; that list is too large to ship in the app. */
const newPassword = anyPassword.min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`);

export const AUTH_SCHEMAS = {
  register: z.strictObject({ name: requiredText(LIMITS.name), email, password: newPassword }),
  login: z.strictObject({ email, password: anyPassword }),
  logout: z.strictObject({}),
  'end-sign-in': z.strictObject({ tokenDigest: z.hash('sha256') }),
  'forgot-password': z.strictObject({ email }),
  'check-reset-link': z.strictObject({ token: requiredText(200) }),
  'reset-password': z.strictObject({ token: requiredText(200), password: newPassword }),
  'change-password': z.strictObject({ newPassword, currentPassword: anyPassword.optional() }),
  'change-email': z.strictObject({ email, password: anyPassword }),
  'delete-account': z.strictObject({ password: anyPassword }),
};

export type AuthAction = keyof typeof AUTH_SCHEMAS;
export type AuthBody<A extends AuthAction> = z.infer<(typeof AUTH_SCHEMAS)[A]>;
