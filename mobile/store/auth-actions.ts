/** What screens can do to the account. */
import type { AuthBody } from '@tracker/core/api/auth-schemas';

import { api, auth, device } from './this-device';

export function register(body: AuthBody<'register'>): Promise<void> {
  return auth.signIn('register', body);
}

export function signIn(body: AuthBody<'login'>): Promise<void> {
  return auth.signIn('login', body);
}

export function signOut(): Promise<void> {
  return auth.signOut();
}

export function changePassword(body: AuthBody<'change-password'>): Promise<void> {
  return auth.changePassword(body);
}

export function deleteAccount(body: AuthBody<'delete-account'>): Promise<void> {
  return auth.deleteAccount(body);
}

export function requestResetLink(body: AuthBody<'forgot-password'>): Promise<void> {
  return api.account('forgot-password', body);
}

export function resetPassword(body: AuthBody<'reset-password'>): Promise<void> {
  return api.account('reset-password', body);
}

export function removeCopy(folder: string): Promise<void> {
  return device.removeCopy(folder);
}
