import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export interface Program {
  /** The program and its arguments. */
  command: string[];
  options: SpawnOptions;
}

/** Runs programs on this terminal until one of them ends or this process is told to stop. */
export async function runTogether(programs: Program[]): Promise<void> {
  const children = programs.map(({ command: [program = '', ...args], options }) =>
    spawn(program, args, { stdio: 'inherit', ...options }),
  );
  const exits = children.map(async (child) => (await once(child, 'exit'))[0] as number | null);
  const stopped = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
  });
  process.exitCode = (await Promise.race([stopped, ...exits])) ?? 1;
  for (const child of children) child.kill();
  await Promise.all(exits);
}

/** Runs a script's main function, and reports its failure without a stack. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  });
}
