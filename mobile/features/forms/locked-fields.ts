import { createContext, useContext } from 'react';

/** The names of the form's fields that can't be changed now. */
export const LockedFields = createContext<readonly string[]>([]);

export function useIsLocked(name: string): boolean {
  return useContext(LockedFields).includes(name);
}
