import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

/**
 * Screens that are out of sight can't be reached by keyboard or screen reader, but keep their layout
 * and scroll position, so that coming back to one costs nothing.
 */
function Layer({ children }: { children: ReactElement }): ReactElement {
  const isFocused = useIsFocused();
  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        display: 'flex',
        flexDirection: 'column',
        contain: 'strict',
        contentVisibility: isFocused ? 'visible' : 'hidden',
      }}
    >
      {children}
    </div>
  );
}

export function screenLayer({ children }: { children: ReactElement }): ReactElement {
  return <Layer>{children}</Layer>;
}

// Any other presentation makes the stack take the screen below out of the layout.
export const STACK_PRESENTATION = 'transparentModal';
