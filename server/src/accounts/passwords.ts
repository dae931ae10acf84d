import { hash, verify, type Options } from '@node-rs/argon2';
import { Refusal } from '@tracker/core/values/refusal';
import { dictionary } from '@zxcvbn-ts/language-common';

export type HashCost = Pick<Options, 'memoryCost' | 'timeCost'>;

/** OWASP's figures for Argon2id, which is the library's default algorithm. */
export const HASH_COST: HashCost = { memoryCost: 19_456, timeCost: 2 };

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
// The list leaves out what its makers catch by pattern: repeats, and runs along the keyboard or alphabet.
const REPEAT = /^(.{1,4})\1+$/;
const RUNS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz', 'qwertyuiop', 'asdfghjkl'].flatMap((run) => [
  run,
  [...run].reverse().join(''),
]);

export function requireUncommon(password: string, field: string): void {
  const lower = password.toLowerCase();
  if (COMMON_PASSWORDS.has(lower) || REPEAT.test(lower) || RUNS.some((run) => run.includes(lower))) {
    const message = 'This password is too common, so it is easy to guess. Choose another';
    throw new Refusal(400, { code: 'common_password', message, fields: { [field]: message } });
  }
}

// Normalized, because keyboards differ in how they encode an accented letter.
export function hashPassword(password: string, cost: HashCost): Promise<string> {
  return hash(password.normalize('NFKC'), cost);
}

/** Takes as long with no hash to compare, so the time doesn't tell whether an account exists. */
export async function isPassword(
  password: string,
  passwordHash: string | undefined,
  cost: HashCost,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password, cost);
  return false;
}
