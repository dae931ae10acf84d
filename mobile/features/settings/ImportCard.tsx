import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';

import { useStack } from '../routes';

export function ImportCard(): ReactNode {
  const navigation = useStack();
  return (
    <Card>
      <LinkRow
        title="Import"
        detail="Jobs or log entries from a spreadsheet"
        icon="folder-open-outline"
        onPress={() => navigation.navigate('import')}
      />
    </Card>
  );
}
