const SHEET_OPENS_MS = 600;

let isOpening = false;

/** Ignores the second half of a double tap, which would open a second sheet or be refused with an error. */
export async function openShareSheet<T>(
  prepare: () => Promise<T>,
  open: (content: T) => Promise<unknown>,
): Promise<void> {
  if (isOpening) return;
  isOpening = true;
  // It doesn't wait for the sheet to close: iOS never answers for one that it couldn't open.
  await open(await prepare().finally(() => setTimeout(() => (isOpening = false), SHEET_OPENS_MS)));
}
