import type { TestServer } from '../../../server/testing/test-server';
import { Run } from './run';

export interface Report {
  seeds: number;
  /** How often each mishap, and each fate of a write, came up. */
  events: Record<string, number>;
  failures: { seed: number; faults: string[] }[];
}

export async function playSeeds(server: TestServer, seeds: readonly number[]): Promise<Report> {
  const { events, failures }: Omit<Report, 'seeds'> = { events: {}, failures: [] };
  const count = (event: string): void => void (events[event] = (events[event] ?? 0) + 1);
  const url = await server.listen();
  for (const seed of seeds) {
    const faults = await Run.play({ server, url, count }, seed);
    if (faults.length > 0) failures.push({ seed, faults });
  }
  return { seeds: seeds.length, events, failures };
}

export function seedsFrom(first: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => first + index);
}
