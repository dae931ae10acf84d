import { useState } from 'react';

/** The record as it was last seen, so that its editor keeps the user's typing if it is deleted meanwhile. */
export function useLastSeen<T>(record: T | undefined): T | undefined {
  const [lastSeen, setLastSeen] = useState(record);
  if (record && record !== lastSeen) setLastSeen(record);
  return record ?? lastSeen;
}
