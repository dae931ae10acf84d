import { formatCount } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';

const MORE = 50;

interface FirstFewProps<T> {
  items: readonly T[];
  count: number;
  children(item: T, index: number): ReactNode;
}

/** The start of a list that may be thousands long, and a button for more. */
export function FirstFew<T>({ items, count, children }: FirstFewProps<T>): ReactNode {
  const [shown, setShown] = useState(count);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          label={`Show more (${formatCount(items.length - shown)})`}
          kind="text"
          small
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
}
