import { useState, type ReactNode } from 'react';

import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { ComparisonView } from '@/features/import/ComparisonView';
import { FileChooser, type OpenFile } from '@/features/import/FileChooser';
import type { ScreenProps } from '@/features/routes';

export function CompareScreen({ navigation, route }: ScreenProps<'compare'>): ReactNode {
  const [file, setFile] = useState<OpenFile>();
  if (file)
    return (
      <ComparisonView
        key={file.table.name}
        file={file}
        onFile={setFile}
        firstCompany={route.params?.companyId ?? null}
      />
    );
  return (
    <Screen title="Compare" onBack={navigation.goBack}>
      <Page>
        <FileChooser
          title="Check the office's list against yours"
          description="Open their Excel or CSV file to see which jobs they left out and where their figures differ. The file stays on this device."
          onOpen={setFile}
        />
      </Page>
    </Screen>
  );
}
