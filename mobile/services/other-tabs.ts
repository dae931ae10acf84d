import type { OtherTabs } from './ports';

export const otherTabs: OtherTabs = {
  announce: () => undefined,
  listen: () => undefined,
  exclusive: (task) => task(),
};
