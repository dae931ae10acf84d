import type { Notifier } from './ports';

export const notifier: Notifier = {
  isAvailable: false,
  isAllowed: async () => false,
  askPermission: async () => false,
  schedule: async () => undefined,
  handleBackgroundEvents: () => undefined,
};
