export { shareText as showOnMap } from './share-text';

/** The browser follows the link by itself. */
export async function openLink(): Promise<void> {}
