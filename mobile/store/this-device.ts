import { momentOf } from '@tracker/core/days';

import { httpApi } from '@/services/api';
import { apiAddress } from '@/services/api-address';
import { newId } from '@/services/ids';
import { siblings } from '@/services/siblings';
import { storage } from '@/services/storage';
import { vault } from '@/services/vault';

import { Device } from './device';

export const device = new Device({
  api: httpApi(apiAddress()),
  storage,
  vault,
  siblings,
  newId,
  now: () => momentOf(new Date()),
});

export function syncNow(): Promise<void> {
  return device.sync();
}
