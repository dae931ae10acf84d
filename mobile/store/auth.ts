import type { AuthBody } from '@tracker/core/api/auth-schemas';

import type { Api, SignInAction } from '../services/api';
import type { Device } from './device';
import { isSignedOut } from './sync';

/** The calls that start, change and end a sign-in, and what each does to the device. */
export class Auth {
  private readonly api: Api;
  private readonly device: Device;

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
    await this.signedInCall('change-password', body);
  }

  async deleteAccount(body: AuthBody<'delete-account'>): Promise<void> {
    const { account } = this.device;
    await this.signedInCall('delete-account', body);
    await this.device.end(account, 'everything');
    // A sync may have met the deletion first, and taken it for another device's.
    this.device.state.setState({ endedSignIn: null });
  }

  private async signedInCall<A extends 'change-password' | 'delete-account'>(
    action: A,
    body: AuthBody<A>,
  ): Promise<void> {
    const { account } = this.device;
    try {
      await this.api.account(action, body, account.session.token);
    } catch (error) {
      if (isSignedOut(error)) await this.device.endedByServer(account, error.reason);
      throw error;
    }
  }
}
