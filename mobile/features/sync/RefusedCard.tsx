import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/toast-messages';
import { ValueRows } from '@/components/ValueRows';
import { currentLedger, discardRefused, save } from '@/store/actions';
import { useLedger } from '@/store/hooks';
import type { Write } from '@/store/queue';
import { layout } from '@/styles/theme';

import { NEW, useStack } from '../routes';
import { typedRows, WRITE_TITLES } from './describe-write';

async function tryAgain(write: Write): Promise<void> {
  await save(write.command);
  await discardRefused(write.key);
  toast('Sent again');
}

async function discard(write: Write): Promise<void> {
  const question = {
    title: 'Discard this change?',
    message: 'What you typed is lost.',
    confirmLabel: 'Discard',
  };
  if (await confirm(question)) await discardRefused(write.key);
}

export function RefusedCard({ write }: { write: Write }): ReactNode {
  const navigation = useStack();
  const money = useMoney();
  const ledger = useLedger();
  const { type, id } = write.command;
  const refusedKey = write.key;
  const editJob = (): void =>
    navigation.navigate('jobEditor', { id: currentLedger().jobs.get(id)?.id ?? NEW, refusedKey });
  const editEntry = (): void =>
    navigation.navigate('entryEditor', { id: currentLedger().entries.get(id)?.id ?? NEW, refusedKey });
  const fixes: Partial<Record<typeof type, () => void>> = {
    'job.create': editJob,
    'job.update': editJob,
    'entry.create': editEntry,
    'entry.update': editEntry,
    'payout.create': () => navigation.popTo('tabs', { screen: 'payouts', params: { refusedKey } }),
  };
  const onFix = fixes[type];
  const rows = typedRows(write, ledger, money);

  return (
    <Card title={WRITE_TITLES[type]} description={write.title}>
      <Notice signal="waiting" message={write.refusal?.message} />
      {rows.length > 0 && <ValueRows rows={rows} />}
      <View style={layout.wrap}>
        {onFix && <Button label="Fix" small onPress={onFix} />}
        <Button label="Try again" small kind="outline" onPress={() => reportFailure(tryAgain(write))} />
        <Button label="Discard" small kind="dangerOutline" onPress={() => reportFailure(discard(write))} />
      </View>
    </Card>
  );
}
