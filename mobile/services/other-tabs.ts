import type { OtherTabs } from './ports';

export const otherTabs: OtherTabs = {
  announce: () => undefined,
  haveNews: () => false,
  listen: () => undefined,
  exclusive: (task) => task(),
};
