import type { ReactNode } from 'react';

import { AdjustmentForm } from '@/features/adjustments/AdjustmentForm';
import { MissingRecord } from '@/features/forms/MissingRecord';
import { useEditedRecord } from '@/features/forms/use-edited-record';
import { NEW, type ScreenProps } from '@/features/routes';

export function AdjustmentEditorScreen({ route }: ScreenProps<'adjustmentEditor'>): ReactNode {
  const { id, ...start } = route.params;
  const { record, isDeleted } = useEditedRecord('adjustments', id, start.refusedKey);
  if (id !== NEW && !record) return <MissingRecord noun="Adjustment" />;
  return <AdjustmentForm {...start} adjustment={record} isDeleted={isDeleted} />;
}
