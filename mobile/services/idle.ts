const SLICE_MS = 4;
const PAUSE_MS = 12;

/** Runs the steps in slices short enough to leave room for a frame. Gives the function that stops it. */
export function runWhenIdle(steps: Iterator<unknown>, delayMs: number): () => void {
  let timer = setTimeout(function slice() {
    const until = performance.now() + SLICE_MS;
    while (performance.now() < until) if (steps.next().done) return;
    timer = setTimeout(slice, PAUSE_MS);
  }, delayMs);
  return () => clearTimeout(timer);
}

/** Resolves once what is being rendered now has reached the screen. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
