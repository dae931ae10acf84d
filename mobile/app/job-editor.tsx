import type { ReactNode } from 'react';

import { MissingRecord } from '@/features/forms/MissingRecord';
import { useLastSeen } from '@/features/forms/use-last-seen';
import { JobForm } from '@/features/jobs/JobForm';
import { NEW, type ScreenProps } from '@/features/routes';
import { useWhileFocused } from '@/store/hooks';

export function JobEditorScreen({ route }: ScreenProps<'jobEditor'>): ReactNode {
  const { id, ...start } = route.params;
  const stored = useWhileFocused((state) => state.ledger.jobs.get(id));
  const job = useLastSeen(stored);
  if (id !== NEW && !job) return <MissingRecord noun="Job" />;
  return <JobForm {...start} job={job} isDeleted={job !== stored} />;
}
