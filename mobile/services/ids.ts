import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` from a server reached over plain HTTP. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) => {
    const nibble = (bytes[index] as number) % 16;
    return (slot === 'y' ? 8 + (nibble % 4) : nibble).toString(16);
  });
}
