import { useEffect, useState, type ReactNode } from 'react';

import { afterPaint } from '@/services/idle';

/** Lets the top of a screen answer the tap before these, lower down, are built. */
export function NextFrame({ children }: { children: ReactNode }): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => void afterPaint().then(() => setIsDue(true)), []);
  return isDue && children;
}
