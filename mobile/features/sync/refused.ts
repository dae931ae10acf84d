import type { Subject, Write } from '@/store/queue';
import { device } from '@/store/this-device';

export function findRefused(key: string | undefined): Write | undefined {
  return device.state.getState().refused.find((write) => write.key === key);
}

/** Call once the write has been put right, or given up. Does nothing without a key. */
export async function discardRefused(key: string | undefined): Promise<void> {
  const write = findRefused(key);
  if (write) await device.account.replica.discard(write);
}

/** A refused write as form values: its own fields over the record if that still exists, else all of it. */
export function refusedTyping<Kind extends 'job' | 'entry', Values>(
  key: string | undefined,
  kind: Kind,
  stored: Subject[Kind],
  valuesOf: (record: NonNullable<Subject[Kind]>) => Values,
): Values | undefined {
  const write = findRefused(key);
  const typed = write?.subject[kind];
  if (!write || !typed) return undefined;
  return valuesOf(stored ? { ...stored, ...write.command.body } : typed);
}
