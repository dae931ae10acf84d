import { format } from 'node:util';

import { enterTimeZone } from '@tracker/core/testing/time-zone';

import { closeRunningApp, setClock } from './launch';

// The first launch in a worker compiles React Native.
jest.setTimeout(300_000);

// Gesture Handler's test helper loads the testing library in mid-test, too late to register hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

let leaveTimeZone: () => void;
let complaints: string[];

beforeAll(() => {
  // West of Greenwich, where a date that passes through UTC lands on another day.
  leaveTimeZone = enterTimeZone('America/New_York');
});
afterAll(() => leaveTimeZone());

beforeEach(() => {
  // A Wednesday, four days before the clocks go back.
  setClock(new Date(2026, 9, 28, 12).getTime());
  complaints = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => void complaints.push(format(...parts)));
  }
});

afterEach(() => {
  closeRunningApp();
  expect(complaints).toEqual([]);
});
