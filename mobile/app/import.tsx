import type { ImportKind } from '@tracker/core/imports/headings';
import type { Plan } from '@tracker/core/imports/plan';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import { Page } from '@/components/Page';
import { Progress } from '@/components/Progress';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/toast-messages';
import { FileChooser, type OpenFile } from '@/features/import/FileChooser';
import { ImportPreview } from '@/features/import/ImportPreview';
import { PastImports } from '@/features/import/PastImports';
import { countOf } from '@/features/import/PlanCard';
import type { ScreenProps } from '@/features/routes';
import { startImport, useImports } from '@/store/import-actions';

export function ImportScreen({ navigation }: ScreenProps<'import'>): ReactNode {
  const [file, setFile] = useState<OpenFile>();
  const isRunning = useImports((state) => state.running !== null);

  function start(name: string, kind: ImportKind, plan: Plan): void {
    const done = `${countOf(plan.records.length, kind)} imported`;
    setFile(undefined);
    reportFailure(startImport(name, kind, plan).then(() => toast(done)));
  }

  if (file)
    return (
      <ImportPreview
        key={file.table.name}
        file={file}
        onFile={setFile}
        onImport={(kind, plan) => start(file.name, kind, plan)}
      />
    );
  return (
    <Screen title="Import" onBack={navigation.goBack}>
      <Page>
        {isRunning ? (
          <Running />
        ) : (
          <>
            <PastImports />
            <FileChooser
              title="Bring your history in"
              description="Jobs or log entries from an Excel or CSV file: your own sheet, or an export from Jobber, Housecall Pro, Workiz or Square. You check it before anything is saved."
              onOpen={setFile}
            />
          </>
        )}
      </Page>
    </Screen>
  );
}

function Running(): ReactNode {
  const running = useImports((state) => state.running);
  return (
    running && (
      <Card>
        <Progress label={running.verb} share={running.share} />
      </Card>
    )
  );
}
