/* eslint-disable @typescript-eslint/no-require-imports -- each launch loads its own copy of every module */
import type { ComponentType } from 'react';

import * as apiModule from '../../services/api';
import { Handset } from './handset';
import { connectNativeModules } from './native-modules';
import { RunningApp } from './running-app';

// The stand-in's errors have to be instances of the app's classes. zod is merely slow to load.
const KEPT_MODULES = ['@tracker/core/values/refusal', 'zod'].map((name) => [name, require(name)] as const);

let running: RunningApp | undefined;

/** As when the system kills the process: no timer fires again. */
export function closeRunningApp(): void {
  running?.unmount();
  running = undefined;
  jest.useRealTimers();
}

/** From here on, time passes only when a test lets it. */
export function setClock(now: number): void {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

/** Starts the app from its entry file, with nothing left in memory from an earlier launch. */
export async function launch(handset: Handset = new Handset()): Promise<RunningApp> {
  const now = Date.now();
  closeRunningApp();
  jest.resetModules();
  // Loading this would replace a fake clock with one of its own.
  require('@testing-library/react-native/pure');
  setClock(now);
  for (const [name, kept] of KEPT_MODULES) jest.doMock(name, () => kept);
  jest.doMock('../../services/api', () => ({
    ...apiModule,
    httpApi(address: string) {
      handset.apiAddress = address;
      return handset.api;
    },
  }));
  let Root: ComponentType | undefined;
  jest.doMock('expo', () => ({
    ...jest.requireActual<object>('expo'),
    registerRootComponent: (component: ComponentType) => (Root = component),
    reloadAppAsync: async () => void handset.requests.push('reload'),
  }));
  connectNativeModules(handset);

  require('../../index');
  if (!Root) throw new Error('The entry file registered no component');
  running = new RunningApp(handset, Root);
  await running.wait();
  await running.wait();
  return running;
}
