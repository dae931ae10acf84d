import { formatDay } from '@tracker/core/values/days';
import { counted } from '@tracker/core/values/text';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { toast } from '@/components/toast-messages';
import { useAppState } from '@/store/hooks';
import { resumeImports, undoImport, useImports } from '@/store/import-actions';
import type { PastImport } from '@/store/imports';
import { layout } from '@/styles/theme';

import { FirstFew } from './FirstFew';
import { countOf } from './PlanCard';

/** Draws nothing. Whenever an account opens, it finishes an import that a restart cut short. */
export function ImportResumer(): ReactNode {
  const uid = useAppState((state) =>
    state.phase === 'signedIn' && !state.isFirstLoad ? state.ledger.profile.uid : null,
  );
  useEffect(() => {
    if (uid) reportFailure(resumeImports());
  }, [uid]);
  return null;
}

async function undo(about: PastImport): Promise<void> {
  const message = `This deletes the ${countOf(about.count, about.kind)} from “${about.name}”, with any changes since${about.kind === 'jobs' ? ' and the payouts that the import recorded' : ''}.`;
  if (!(await confirm({ title: 'Undo this import?', message, confirmLabel: 'Undo import' }))) return;
  const kept = await undoImport(about);
  if (kept > 0) throw new Error(`Undone, except for ${counted(kept, 'job')} that you have since marked paid`);
  toast('Import undone');
}

export function PastImports(): ReactNode {
  const past = useImports((state) => state.past);
  if (past.length === 0) return null;
  return (
    <Card title="Imported on this device">
      <FirstFew items={past} count={3}>
        {(about) => (
          <View key={about.id} style={layout.row}>
            <View style={layout.grow}>
              <AppText numberOfLines={2}>{about.name}</AppText>
              <AppText
                variant="caption"
                tone="quiet"
              >{`${countOf(about.count, about.kind)} · ${about.isFinished ? formatDay(about.madeAt.slice(0, 10)) : 'not finished'}`}</AppText>
            </View>
            {!about.isFinished && (
              <Button label="Finish" small onPress={() => reportFailure(resumeImports())} />
            )}
            <Button
              label="Undo"
              spokenLabel={`Undo import of ${about.name}`}
              kind="dangerOutline"
              small
              onPress={() => reportFailure(undo(about))}
            />
          </View>
        )}
      </FirstFew>
    </Card>
  );
}
