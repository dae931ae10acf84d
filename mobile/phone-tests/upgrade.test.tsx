import { FORMAT_1, format1Server } from '@/testing/format-1';
import { Handset } from '@/testing/phone/handset';
import { launch, setClock } from '@/testing/phone/launch';
import { clientsIn } from '@/testing/signed-in';

test('the app starts offline on what release 1.0.0 stored, and then syncs', async () => {
  setClock(new Date(2026, 2, 10, 12).getTime());
  const { api, account } = format1Server();
  const handset = new Handset(api);
  handset.keychain.set('session', JSON.stringify(FORMAT_1.session));
  for (const [key, value] of FORMAT_1.values) handset.storage.set(key, value);
  api.failure = 'network';

  const app = await launch(handset);
  expect(app.shows('Total jobs: 10')).toBe(true);
  expect(app.shows('Earned commission: €369.17')).toBe(true);
  expect(app.shows('Not synced: 2 changes')).toBe(true);

  await app.setOnline(true);
  expect(app.shows('Total jobs: 9')).toBe(true);
  expect(app.shows('Earned commission: €369.17')).toBe(true);
  expect(clientsIn(account)).toContain('Zoë Waiting');

  await app.tap('Add job');
  expect(app.control('Client').props.value).toBe('Half typ');
  expect(app.control('Job total').props.value).toBe('85.');
});
