import * as screens from './other-screens';

export async function importScreens(): Promise<typeof screens> {
  return screens;
}
