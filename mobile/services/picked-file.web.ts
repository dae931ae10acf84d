import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked(
  asset: DocumentPickerAsset,
  check: (size: number) => void,
): Promise<Uint8Array> {
  const file = asset.file as File;
  check(file.size);
  return new Uint8Array(await file.arrayBuffer());
}
