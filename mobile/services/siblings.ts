import type { Siblings } from './ports';

export const siblings: Siblings = {
  announce: () => undefined,
  listen: () => undefined,
  exclusive: (task) => task(),
};
