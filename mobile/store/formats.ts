/** Everything that the device stores is read and written through here, so that older formats keep opening. */
import { fromKeys } from '@tracker/core/values/objects';

type Stored = Record<string, unknown>;

/**
 * For each kind of value, the steps from format 1 to today's: add one whenever its layout changes.
 * A record that gains a field needs none, since core's `upgradeRecord` fills it in.
 */
const STEPS = {
  manifest: [
    ({ jobTypes, jobs, entries, payouts, ...rest }) => {
      const byMonth = { jobs, entries, payouts } as Record<string, [month: string, keys: string[]][]>;
      const parts = fromKeys(Object.keys(byMonth), (name) => byMonth[name]?.map(([, keys]) => keys));
      return { ...rest, outline: '', parts: { jobTypes: [jobTypes], ...parts } };
    },
  ],
  write: [
    ({ subject, ...rest }) => {
      const { name, job, entry } = subject as Stored;
      return { ...rest, title: name, record: job ?? entry };
    },
  ],
  draft: [],
  owner: [],
  import: [],
} satisfies Record<string, ((older: Stored) => Stored)[]>;

type Kind = keyof typeof STEPS;

export function encode(kind: Kind, value: object): string {
  return JSON.stringify({ format: STEPS[kind].length + 1, ...value });
}

/** Throws if the text is torn or comes from a newer release. */
export function decode<T>(kind: Kind, text: string): T {
  const { format = 1, ...value } = JSON.parse(text) as Stored & { format?: number };
  const steps: ((older: Stored) => Stored)[] = STEPS[kind];
  if (format > steps.length + 1) throw new Error(`Unknown ${kind} format ${format}`);
  return steps.slice(format - 1).reduce((older, step) => step(older), value) as T;
}
