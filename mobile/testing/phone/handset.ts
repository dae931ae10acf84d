import { EventEmitter } from 'node:events';

import type { SharingOptions } from 'expo-sharing';

import { StandIn, type Seeded, type SeedOptions } from '../stand-in';
import { NotificationCenter } from './notification-center';

export const IS_ANDROID = process.env.EXPO_OS === 'android';

export interface SharedFile extends SharingOptions {
  name: string;
  content: Buffer;
}

export interface DateDialog {
  options: { value: number; maximumDate?: Date | number };
  /** Null cancels. */
  answer(date: Date | null): void;
}

/** What the operating system holds. It outlives the app's process. */
export class Handset {
  readonly api: StandIn;
  readonly storage = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  readonly notifications = new NotificationCenter(IS_ANDROID);
  /** `change` of app state, `url` and `network`. */
  readonly events = new EventEmitter().setMaxListeners(0);
  readonly shared: SharedFile[] = [];
  readonly haptics: string[] = [];
  readonly announcements: string[] = [];
  /** `settings`, `reload` and `exit`, as the app asks for them. */
  readonly requests: string[] = [];
  /** Native calls that fail, by name. */
  readonly broken = new Set<string>();
  isExpoGo = false;
  languageTag = 'en-US';
  launchLink: string | null = null;
  /** Where the app looked for its server. */
  apiAddress = '';
  dateDialog: DateDialog | null = null;

  constructor(api: StandIn = new StandIn()) {
    this.api = api;
  }

  /** Makes an account and leaves its token in the keychain, with no cache beside it. */
  signIn(options?: SeedOptions): Seeded {
    const user = this.api.seed(options);
    this.keychain.set('session', JSON.stringify({ token: user.token, profile: user.profile }));
    return user;
  }
}
