import type { BrowserContext } from '@playwright/test';

/** Collects what no test may cause: console errors, page errors and requests to another host. */
export class Faults {
  private readonly seen: string[] = [];
  private readonly allowed: RegExp[] = [];

  async watch(context: BrowserContext): Promise<void> {
    context.on('console', (message) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} (${message.location().url})`);
    });
    context.on('weberror', (failure) => this.seen.push(`Page error: ${failure.error().stack}`));
    await context.route(
      ({ hostname }) => hostname !== '127.0.0.1',
      (route) => {
        this.seen.push(`Request to another host: ${route.request().url()}`);
        return route.abort();
      },
    );
  }

  allow(fault: RegExp): void {
    this.allowed.push(fault);
  }

  /** The browser logs every refused request as an error. */
  allowStatus(...statuses: number[]): void {
    this.allow(new RegExp(`responded with a status of (${statuses.join('|')})`));
  }

  get unexpected(): string[] {
    return this.seen.filter((fault) => !this.allowed.some((allowed) => allowed.test(fault)));
  }
}
