import type { KeyValueStorage, SessionStore } from '../services/ports';

/** One run of the app. Once it is killed its storage calls never answer, so no clean-up code runs either. */
export class AppLife {
  isOver = false;
  readonly ended: Promise<void>;

  private writesLeft = Infinity;
  private announceEnd: () => void = () => undefined;

  constructor() {
    this.ended = new Promise((resolve) => (this.announceEnd = resolve));
  }

  kill(): void {
    this.isOver = true;
    this.announceEnd();
  }

  /** Lets that many more keys be written or removed, and dies on reaching for the next. */
  killAfterWrites(count: number): void {
    this.writesLeft = count;
  }

  /** Waits for the task, or for the end of the app if that comes first. */
  async outlast(task: Promise<unknown>): Promise<void> {
    await Promise.race([task, this.ended]);
  }

  whileAlive<T>(task: () => Promise<T>): Promise<T> {
    return this.isOver ? new Promise(() => undefined) : task();
  }

  guardStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      keys: () => this.whileAlive(() => storage.keys()),
      read: (keys) => this.whileAlive(() => storage.read(keys)),
      write: (key, value) => this.writing(() => storage.write(key, value)),
      writeAll: async (pairs) => {
        for (const [key, value] of pairs) await this.writing(() => storage.write(key, value));
      },
      remove: async (keys) => {
        for (const key of keys) await this.writing(() => storage.remove([key]));
      },
    };
  }

  guardSessionStore(sessionStore: SessionStore): SessionStore {
    return {
      read: () => this.whileAlive(() => sessionStore.read()),
      write: (session) => this.writing(() => sessionStore.write(session)),
    };
  }

  private writing(change: () => Promise<void>): Promise<void> {
    if (this.writesLeft-- === 0) this.kill();
    return this.whileAlive(change);
  }
}
