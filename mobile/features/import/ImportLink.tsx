import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

import { useStack } from '../routes';

export function ImportLink(): ReactNode {
  const navigation = useStack();
  return (
    <Button
      label="Import from a spreadsheet"
      kind="text"
      small
      onPress={() => navigation.navigate('import')}
    />
  );
}
