import { EventEmitter } from 'node:events';

import { momentOf } from '@tracker/core/values/days';
import type { SharingOptions } from 'expo-sharing';

import { encode } from '../../store/formats';
import { StandIn, type Seeded, type SeedOptions } from '../stand-in';
import { NotificationCenter } from './notification-center';

export const IS_ANDROID = process.env.EXPO_OS === 'android';

export const GERMANY = { regionCode: 'DE', decimalSeparator: ',', digitGroupingSeparator: '.' };

export interface SharedFile extends SharingOptions {
  name: string;
  content: Buffer;
}

/** Android's, for a date or a time. */
export interface DateDialog {
  options: { value: number; maximumDate?: Date | number };
  /** Null cancels. */
  answer(date: Date | null): void;
  pressThirdButton(label: string): void;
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
  readonly sharedTexts: string[] = [];
  /** Of each PDF, in points. */
  readonly paperSizes: string[] = [];
  readonly haptics: string[] = [];
  readonly announcements: string[] = [];
  /** `settings`, `reload` and `exit`, as the app asks for them. */
  readonly requests: string[] = [];
  /** Native calls that fail, by name. */
  readonly broken = new Set<string>();
  isExpoGo = false;
  /** Its disk takes no more writes. */
  isFull = false;
  locale = { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' };
  timeZone = 'America/New_York';
  launchLink: string | null = null;
  /** Where the app looked for its server. */
  apiAddress = '';
  /** What the user picks next. Null cancels. */
  pickedFile: { name: string; content: Uint8Array } | null = null;
  dateDialog: DateDialog | null = null;

  constructor(api: StandIn = new StandIn()) {
    this.api = api;
  }

  /** Makes an account that has signed in here, but has no cache yet. */
  signIn(options?: SeedOptions): Seeded {
    const user = this.api.seed(options);
    this.keychain.set('session', JSON.stringify({ token: user.token, profile: user.profile }));
    const { uid, email } = user.profile;
    const copy = { folder: uid, uid, email, usedAt: momentOf(new Date()), hasCache: true };
    this.storage.set(`${uid}/owner`, encode('owner', copy));
    return user;
  }
}
