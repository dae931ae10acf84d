import { Refusal } from '@tracker/core/values/refusal';
import { Linking, Platform } from 'react-native';

export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url).catch(() => {
    throw new Refusal(400, { code: 'no_app', message: 'This device has no app for that' });
  });
}

/** Hands the address to the phone's map. The web copies it. */
export async function showOnMap(address: string): Promise<'shared' | 'copied'> {
  await openLink(`${Platform.OS === 'ios' ? 'maps://' : 'geo:0,0'}?q=${encodeURIComponent(address)}`);
  return 'shared';
}
