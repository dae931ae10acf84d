import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

import { useStack } from '../routes';

export function MissingRecord({ noun }: { noun: string }): ReactNode {
  const navigation = useStack();
  return (
    <Screen title={noun} onBack={navigation.goBack}>
      <EmptyState
        icon="help-outline"
        title={`${noun} not found`}
        hint="It was deleted, or it hasn't reached this device yet."
        action={{ label: 'Go back', kind: 'outline', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
