import { randomUUID } from 'node:crypto';

import type { Command } from '@tracker/core/commands';
import type { Moment } from '@tracker/core/days';
import { validateCommand } from '@tracker/core/validation';

import type { Api } from '../services/api';
import type { SessionVault } from '../services/ports';
import { Device } from '../store/device';
import type { DeviceState } from '../store/state';
import { AppLife } from './app-life';
import { MemoryStorage } from './memory-storage';
import { memoryVault } from './memory-vault';
import { TabGroup } from './tab-group';

export interface PhoneParts {
  api: Api;
  storage: MemoryStorage;
  vault: SessionVault;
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
    const hardware = { storage: new MemoryStorage(), vault: memoryVault(), tabs: new TabGroup() };
    this.parts = { ...hardware, newId: randomUUID, ...parts };
    this.device = this.launch();
  }

  get state(): DeviceState {
    return this.device.state.getState();
  }

  get storage(): MemoryStorage {
    return this.parts.storage;
  }

  /** Signs in and syncs. */
  async signIn({ email, password }: { email: string; password: string }): Promise<this> {
    await this.device.signIn('login', { email, password });
    await this.device.sync();
    return this;
  }

  async save(command: Command): Promise<void> {
    await this.device.account.replica.submit(validateCommand(command));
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

  private launch(): Device {
    const { life } = this;
    const { api, storage, vault, tabs, newId } = this.parts;
    return new Device({
      api: {
        signIn: (action, body) => life.whileAlive(() => api.signIn(action, body)),
        account: (action, body, token) => life.whileAlive(() => api.account(action, body, token)),
        send: (token, delivery) => life.whileAlive(() => api.send(token, delivery)),
        changes: (token, since) => life.whileAlive(() => api.changes(token, since)),
      },
      storage: life.guardStorage(storage),
      vault: life.guardVault(vault),
      siblings: tabs.join(),
      newId,
      now: () => this.clock,
    });
  }
}
