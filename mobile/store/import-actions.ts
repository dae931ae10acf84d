import type { ImportKind } from '@tracker/core/imports/headings';
import type { Plan } from '@tracker/core/imports/plan';
import { momentOf } from '@tracker/core/values/days';
import { create } from 'zustand';

import { newId } from '@/services/ids';

import { currentLedger } from './actions';
import { Imports, type PastImport } from './imports';
import { device } from './this-device';

interface ImportsState {
  past: Awaited<ReturnType<Imports['list']>>;
  running: { verb: string; share: number } | null;
}

export const useImports = create<ImportsState>(() => ({ past: [], running: null }));

async function run<T>(
  verb: string,
  task: (imports: Imports, onProgress: (share: number) => void) => Promise<T>,
): Promise<T> {
  if (useImports.getState().running) throw new Error('An import is still running');
  const imports = new Imports(device.account);
  const onProgress = (share: number): void => useImports.setState({ running: { verb, share } });
  onProgress(0);
  try {
    return await task(imports, onProgress);
  } finally {
    useImports.setState({ past: await imports.list().catch(() => []), running: null });
  }
}

export function startImport(name: string, kind: ImportKind, { commands, records }: Plan): Promise<void> {
  const about = { id: newId(), name, kind, count: records.length, madeAt: momentOf(new Date()) };
  return run('Importing', (imports, onProgress) => imports.start(about, commands, onProgress));
}

export function undoImport(about: PastImport): Promise<number> {
  return run('Undoing', (imports, onProgress) => imports.undo(about, currentLedger(), onProgress));
}

/** Loads the account's imports, and finishes any that was cut short. */
export async function resumeImports(): Promise<void> {
  useImports.setState({ past: [] });
  const past = await new Imports(device.account).list();
  useImports.setState({ past });
  for (const about of past.filter(({ isFinished }) => !isFinished))
    await run('Importing', (imports, onProgress) => imports.finish(about, onProgress));
}
