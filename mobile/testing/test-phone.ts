import { randomUUID } from 'node:crypto';

import type { Command } from '@tracker/core/rules/commands';
import { validateCommand } from '@tracker/core/rules/validation';
import { resend } from '@tracker/core/sync/not-synced';
import type { QueueEdit } from '@tracker/core/sync/queue-edit';
import { review, type Review } from '@tracker/core/sync/review';
import type { Write } from '@tracker/core/sync/write';
import type { Moment } from '@tracker/core/values/days';

import type { Api } from '../services/api';
import type { SessionStore } from '../services/ports';
import { Auth } from '../store/auth';
import { Device } from '../store/device';
import type { DeviceState } from '../store/state';
import { AppLife } from './app-life';
import { memorySessionStore } from './memory-session-store';
import { MemoryStorage } from './memory-storage';
import { TabGroup } from './tab-group';

export interface PhoneParts {
  api: Api;
  storage: MemoryStorage;
  sessionStore: SessionStore;
  tabs: TabGroup;
  newId(): string;
}

/** The real store on fake hardware. What is stored outlives each run of the app. */
export class TestPhone {
  readonly parts: PhoneParts;
  clock: Moment = '2026-03-10T09:00:00-07:00';
  life = new AppLife();
  device: Device;

  constructor(parts: Pick<PhoneParts, 'api'> & Partial<PhoneParts>) {
    const hardware = {
      storage: new MemoryStorage(),
      sessionStore: memorySessionStore(),
      tabs: new TabGroup(),
    };
    this.parts = { ...hardware, newId: randomUUID, ...parts };
    this.device = this.launch();
  }

  get state(): DeviceState {
    return this.device.state.getState();
  }

  get auth(): Auth {
    return new Auth(this.guardedApi(), this.device);
  }

  get storage(): MemoryStorage {
    return this.parts.storage;
  }

  /** Signs in and syncs. */
  async signIn({ email, password }: { email: string; password: string }): Promise<this> {
    await this.auth.signIn('login', { email, password });
    await this.device.sync();
    return this;
  }

  async save(command: Command): Promise<void> {
    await this.device.account.replica.submit(validateCommand(command));
  }

  editQueue(plan: (edit: QueueEdit) => void): Promise<void> {
    return this.device.account.replica.editQueue(plan);
  }

  /** What "Not synced" says of each card. */
  get reviews(): Review[] {
    return this.state.refused.map((card) => review(card, this.state.ledger));
  }

  /** Taps Keep mine, Restore or Try again on the card of that record. */
  keepMine(id: string): Promise<void> {
    const card = this.state.refused.find(({ command }) => command.id === id) as Write;
    return this.editQueue((edit) => resend(edit, card, review(card, this.state.ledger).commands));
  }

  putBack(): Promise<void> {
    return this.device.account.replica.putBack();
  }

  /** Kills the app, if it still runs, and starts it again from what is stored. */
  async restart(): Promise<void> {
    this.life.kill();
    this.life = new AppLife();
    // A killed app holds no lock.
    this.parts.tabs = new TabGroup();
    this.device = this.launch();
    await this.device.restore();
  }

  async openTab(): Promise<TestPhone> {
    const tab = new TestPhone(this.parts);
    await tab.device.restore();
    return tab;
  }

  private guardedApi(): Api {
    const { life } = this;
    const { api } = this.parts;
    return {
      signIn: (...args) => life.whileAlive(() => api.signIn(...args)),
      account: (...args) => life.whileAlive(() => api.account(...args)),
      send: (...args) => life.whileAlive(() => api.send(...args)),
      sendBatch: (...args) => life.whileAlive(() => api.sendBatch(...args)),
      changes: (...args) => life.whileAlive(() => api.changes(...args)),
    };
  }

  private launch(): Device {
    const { life } = this;
    const { storage, sessionStore, tabs, newId } = this.parts;
    return new Device({
      api: this.guardedApi(),
      storage: life.guardStorage(storage),
      sessionStore: life.guardSessionStore(sessionStore),
      otherTabs: tabs.join(),
      newId,
      now: () => this.clock,
      pause: async () => undefined,
    });
  }
}
