import { getDocumentAsync } from 'expo-document-picker';

import { readPicked } from './picked-file';

export interface ChosenFile {
  name: string;
  /** `check` can refuse it by its size, before it is read. */
  read(check: (size: number) => void): Promise<Uint8Array>;
}

/** Offers files of any type, since phones label a CSV in many ways. A browser may never report a cancel. */
export async function chooseFile(): Promise<ChosenFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  return asset && { name: asset.name, read: (check) => readPicked(asset, check) };
}
