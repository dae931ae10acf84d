import type { AuthBody } from '@tracker/core/api/auth-schemas';
import { ERROR_CODES } from '@tracker/core/api/protocol';
import { Refusal } from '@tracker/core/values/refusal';

import { Unreachable, type Api, type SignInAction } from '../services/api';
import type { Device } from './device';
import { isSignedOut } from './sync';

/** The calls that start, change and end a sign-in, and what each does to the device. */
export class Auth {
  private readonly api: Api;
  private readonly device: Device;
  private wasUnanswered = false;

  constructor(api: Api, device: Device) {
    this.api = api;
    this.device = device;
  }

  async signIn<A extends SignInAction>(action: A, body: AuthBody<A>): Promise<void> {
    await this.device.begin(await this.api.signIn(action, body), action === 'register');
  }

  /** Works offline too: the token is gone from the device either way. */
  async signOut(): Promise<void> {
    const { account } = this.device;
    await this.device.end(account, 'everything');
    this.api.account('logout', {}, account.session.token).catch(() => undefined);
  }

  async changePassword(body: AuthBody<'change-password'>): Promise<void> {
    try {
      await this.signedInCall('change-password', body);
    } catch (error) {
      if (!this.wasUnanswered || !(error instanceof Refusal) || error.code !== ERROR_CODES.wrongPassword)
        throw error;
      // If the unanswered try went through, the new password is the current one.
      await this.signedInCall('change-password', { ...body, currentPassword: body.newPassword });
    }
  }

  async changeEmail(body: AuthBody<'change-email'>): Promise<void> {
    await this.signedInCall('change-email', body);
    await this.device.sync();
  }

  async deleteAccount(body: AuthBody<'delete-account'>): Promise<void> {
    const { account } = this.device;
    await this.signedInCall('delete-account', body);
    await this.device.end(account, 'everything');
    // A sync may have met the deletion first, and taken it for another device's.
    this.device.state.setState({ endedSignIn: null });
  }

  private async signedInCall<A extends 'change-password' | 'change-email' | 'delete-account'>(
    action: A,
    body: AuthBody<A>,
  ): Promise<void> {
    const { account } = this.device;
    try {
      await this.api.account(action, body, account.session.token);
      this.wasUnanswered = false;
    } catch (error) {
      if (error instanceof Unreachable) {
        this.wasUnanswered = true;
        error.message = 'No connection. It may have gone through; try again to find out';
      }
      if (isSignedOut(error)) await this.device.endedByServer(account, error.reason);
      throw error;
    }
  }
}
