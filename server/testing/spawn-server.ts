import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { makeTempFolder, removeFolder } from './temp-folder';

/** The command that runs a TypeScript file. */
export function throughTsx(file: string): string[] {
  return [process.execPath, '--import', pathToFileURL(require.resolve('tsx')).href, file];
}

export const FROM_SOURCE = throughTsx(join(__dirname, '../src/cli.ts'));
// A developer's own settings must never send a test to a real database or mail server.
const UNSET = {
  HOST: '',
  BACKUP_DIR: '',
  DATABASE_URL: '',
  REGISTRATION: '',
  PUBLIC_URL: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  TRUST_PROXY: '',
  WEB_DIR: '',
};

export interface SpawnOptions {
  /** The server's settings, such as WEB_DIR or PORT. Without DATA_DIR it gets a folder that `stop` removes. */
  env?: Record<string, string>;
  /** The program and its first arguments. By default, the source through tsx. */
  command?: string[];
}

export interface Outcome {
  code: number | null;
  stdout: string;
  stderr: string;
}

interface Launched {
  child: ChildProcessWithoutNullStreams;
  dataDir: string;
  /** What it has written so far. */
  output: Omit<Outcome, 'code'>;
  ended: Promise<Outcome>;
}

export interface SpawnedServer extends Launched {
  url: string;
  stop: (signal?: NodeJS.Signals) => Promise<Outcome>;
}

function launch(args: string[], { env = {}, command = FROM_SOURCE }: SpawnOptions): Launched {
  const [program = '', ...firstArgs] = command;
  const dataDir = env.DATA_DIR ?? makeTempFolder();
  const child = spawn(program, [...firstArgs, ...args], {
    env: { ...process.env, ...UNSET, PORT: '0', RATE_LIMITS: 'off', DATA_DIR: dataDir, ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'] as const) {
    child[stream].setEncoding('utf8').on('data', (text: string) => (output[stream] += text));
  }
  const ended = new Promise<Outcome>((resolve, reject) => {
    child.on('error', reject).on('close', (code) => {
      if (!env.DATA_DIR) removeFolder(dataDir);
      resolve({ code, ...output });
    });
  });
  return { child, dataDir, output, ended };
}

/** Runs the `commission-tracker` command to its end. */
export function runCli(args: string[], options: SpawnOptions = {}): Promise<Outcome> {
  return launch(args, options).ended;
}

/** Starts the `commission-tracker` command on a free port, with rate limits off. */
export async function spawnServer(options: SpawnOptions = {}): Promise<SpawnedServer> {
  const launched = launch([], options);
  const { child, output, ended } = launched;
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const [, address] = /running at (\S+)\n/.exec(output.stdout) ?? [];
      if (address) resolve(address);
    });
    ended.then(({ stderr }) => reject(new Error(`The server ended before it listened: ${stderr}`)), reject);
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM'): Promise<Outcome> => {
    child.kill(signal);
    return ended;
  };
  return { ...launched, url, stop };
}
