import type { ReactNode } from 'react';

import { MissingRecord } from '@/features/forms/MissingRecord';
import { useEditedRecord } from '@/features/forms/use-edited-record';
import { CompanyForm } from '@/features/pay-terms/CompanyForm';
import { NEW, type ScreenProps } from '@/features/routes';

export function CompanyEditorScreen({ route: { params } }: ScreenProps<'companyEditor'>): ReactNode {
  const { record, isDeleted } = useEditedRecord('companies', params.id, params.refusedKey);
  if (params.id !== NEW && !record) return <MissingRecord noun="Company" />;
  return <CompanyForm company={record} isDeleted={isDeleted} refusedKey={params.refusedKey} />;
}
