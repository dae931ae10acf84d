import { showMessage } from './toast-messages';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** For actions that have no form to show their failure in. */
export function reportFailure(action: Promise<unknown>): void {
  action.catch((error: unknown) => showMessage({ text: messageOf(error), isFailure: true }));
}
