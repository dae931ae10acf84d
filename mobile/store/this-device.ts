import { momentOf } from '@tracker/core/values/days';

import { httpApi } from '@/services/api';
import { apiAddress } from '@/services/api-address';
import { newId } from '@/services/ids';
import { otherTabs } from '@/services/other-tabs';
import { sessionStore } from '@/services/session-store';
import { storage } from '@/services/storage';

import { Auth } from './auth';
import { Device } from './device';

export const api = httpApi(apiAddress());
export const device = new Device({
  api,
  storage,
  sessionStore,
  otherTabs,
  newId,
  pause: () => new Promise((resolve) => setTimeout(resolve)),
  now: () => momentOf(new Date()),
});
export const auth = new Auth(api, device);
