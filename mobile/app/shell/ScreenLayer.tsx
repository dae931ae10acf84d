import type { ReactElement } from 'react';

/** A phone's navigator hides the screens that are out of sight by itself. */
export function screenLayer({ children }: { children: ReactElement }): ReactElement {
  return children;
}

export const STACK_PRESENTATION = 'card';
