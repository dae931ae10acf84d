import type { ReactNode } from 'react';

import { MissingRecord } from '@/features/forms/MissingRecord';
import { useEditedRecord } from '@/features/forms/use-edited-record';
import { JobForm } from '@/features/jobs/JobForm';
import { NEW, type ScreenProps } from '@/features/routes';

export function JobEditorScreen({ route }: ScreenProps<'jobEditor'>): ReactNode {
  const { id, ...start } = route.params;
  const { record: job, isDeleted } = useEditedRecord('jobs', id, start.refusedKey);
  if (id !== NEW && !job) return <MissingRecord noun="Job" />;
  return <JobForm {...start} job={job} isDeleted={isDeleted} />;
}
