const STEPS_BETWEEN_PAUSES = 100;

/** Goes through a long list or a generator's steps. `pause` lets the screen have a turn. */
export async function withPauses<T>(
  steps: Iterable<T>,
  pause: () => Promise<void>,
  take?: (step: T) => void,
): Promise<void> {
  let done = 0;
  for (const step of steps) {
    take?.(step);
    if (++done % STEPS_BETWEEN_PAUSES === 0) await pause();
  }
}
