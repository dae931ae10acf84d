import { useEffect, useState } from 'react';

import { reportFailure } from '@/components/errors';

const TURN_MS = 80;

/** Runs long work between frames. The last result stays while the next is worked out. Memoize `work`. */
export function useSteps<T>(work: () => Generator<void, T>): { result?: T; isWorking: boolean } {
  const [done, setDone] = useState<{ work: typeof work; result: T }>();
  useEffect(() => {
    let isWanted = true;
    async function run(): Promise<void> {
      const steps = work();
      let turnStart = performance.now();
      while (isWanted) {
        const step = steps.next();
        if (step.done) return setDone({ work, result: step.value });
        if (performance.now() - turnStart < TURN_MS) continue;
        await new Promise((resolve) => setTimeout(resolve));
        turnStart = performance.now();
      }
    }
    reportFailure(run());
    return () => void (isWanted = false);
  }, [work]);
  return { result: done?.result, isWorking: done?.work !== work };
}
