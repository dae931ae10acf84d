import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The picker's copy holds clients' details, so it goes whether or not `check` lets it be read. */
export async function readPicked(
  { uri }: DocumentPickerAsset,
  check: (size: number) => void,
): Promise<Uint8Array> {
  const copy = new File(uri);
  try {
    check(copy.size);
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
