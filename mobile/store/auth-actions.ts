/** What screens can do to the account. */
import type { AuthBody } from '@tracker/core/api/auth-schemas';

import { rememberSignOut, sendSignOuts } from './sign-outs';
import { api, auth, device } from './this-device';

export function register(body: AuthBody<'register'>): Promise<void> {
  return auth.signIn('register', body);
}

export function signIn(body: AuthBody<'login'>): Promise<void> {
  return auth.signIn('login', body);
}

export async function signOut(): Promise<void> {
  // A full device, or a browser on plain HTTP, must still be able to sign out.
  await rememberSignOut(device.account.session.token).catch(() => undefined);
  await auth.signOut();
  sendSignOuts();
}

export function changePassword(body: AuthBody<'change-password'>): Promise<void> {
  return auth.changePassword(body);
}

export function changeEmail(body: AuthBody<'change-email'>): Promise<void> {
  return auth.changeEmail(body);
}

export function deleteAccount(body: AuthBody<'delete-account'>): Promise<void> {
  return auth.deleteAccount(body);
}

export async function requestResetLink(body: AuthBody<'forgot-password'>): Promise<void> {
  await api.account('forgot-password', body);
}

export async function resetPassword(body: AuthBody<'reset-password'>): Promise<void> {
  await api.account('reset-password', body);
}

export async function ownerOfResetLink(token: string): Promise<string | undefined> {
  return (await api.account('check-reset-link', { token })).email;
}

export function removeCopy(folder: string): Promise<void> {
  return device.removeCopy(folder);
}
