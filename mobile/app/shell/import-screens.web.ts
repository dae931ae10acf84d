import type * as screens from './other-screens';

export function importScreens(): Promise<typeof screens> {
  return import('./other-screens');
}
