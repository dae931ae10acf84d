/**
 * iPhone browsers lay the keyboard over the page, where others shrink the page. This fits the app into
 * what is left in sight, and gives the function that stops doing so.
 */
export function stayAboveKeyboard(): () => void {
  const inSight = visualViewport as VisualViewport;
  const { style } = document.body;

  function fit({ type }: Event): void {
    // Zooming in also leaves less in sight, and must leave the layout alone.
    const height = inSight.height * inSight.scale;
    const covered = document.documentElement.clientHeight - height;
    const isCovered = covered > 1;
    style.height = isCovered ? `${height}px` : '';
    // A transform also makes the body the frame of sheets, which are fixed in place.
    style.transform = isCovered ? `translateY(${Math.min(inSight.pageTop, covered)}px)` : '';
    if (isCovered && type === 'resize') document.activeElement?.scrollIntoView({ block: 'nearest' });
  }

  const listening = new AbortController();
  for (const type of ['resize', 'scroll']) inSight.addEventListener(type, fit, { signal: listening.signal });
  return () => listening.abort();
}
