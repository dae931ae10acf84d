import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';

import { ImportLink } from '../import/ImportLink';
import { NEW, useStack } from '../routes';

export function NoJobsYet(): ReactNode {
  const navigation = useStack();
  return (
    <EmptyState
      icon="key-outline"
      title="No jobs yet"
      hint="Record a job and see your commission as you type."
      action={{ label: 'Add job', icon: 'add', onPress: () => navigation.navigate('jobEditor', { id: NEW }) }}
    >
      <ImportLink />
    </EmptyState>
  );
}
