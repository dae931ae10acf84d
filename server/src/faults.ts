/** Something that the host has to put right. The message is the one line that the command prints. */
export class HostError extends Error {}

/** The code that Node and the database drivers put on their errors. */
export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | null)?.code ?? '');
}

export function reasonOf(error: unknown): string {
  return (error as Error).message || codeOf(error);
}

/** What may be logged of an error. Its message and details can quote a user's words, so they stay out. */
export function loggable(error: unknown): { type: string; code: string; at: string[] } {
  const { name = 'Error', message = '', stack = '' } = error as Partial<Error>;
  const lines = stack.replace(message, '').split('\n');
  return {
    type: name,
    code: codeOf(error),
    at: lines.flatMap((line) => /^\s+at (.+)/.exec(line)?.[1] ?? []),
  };
}
