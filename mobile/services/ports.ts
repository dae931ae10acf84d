/** What the store and screens ask of the platform. Each has a phone and a web implementation. */
import type { Session } from '@tracker/core/api/protocol';
import type { Reminder } from '@tracker/core/reports/reminders';

export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** One value is written whole or not at all; several together are not atomic. */
  write(key: string, value: string): Promise<void>;
  writeAll(pairs: readonly [key: string, value: string][]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export interface SessionStore {
  read(): Promise<Session | null>;
  write(session: Session | null): Promise<void>;
}

/** Other browser tabs that share this storage. A phone has none. */
export interface OtherTabs {
  /** Tells them that the stored session, queue or cache changed. */
  announce(): void;
  /** Whether one has announced anything since this was last asked, heard or not. */
  haveNews(): boolean;
  listen(listener: () => void): void;
  /** Runs the task while no other tab runs one. */
  exclusive(task: () => Promise<void>): Promise<void>;
}

export interface Notifier {
  /** False on the web and in Expo Go. */
  isAvailable: boolean;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Makes these the only scheduled reminders. */
  schedule(reminders: readonly Reminder[]): Promise<void>;
  /** Call from the entry file. */
  handleBackgroundEvents(): void;
}

export interface PdfOptions {
  isLandscape?: boolean;
}
