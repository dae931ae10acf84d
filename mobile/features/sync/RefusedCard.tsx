import { findOnShelf } from '@tracker/core/shelf';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/ConfirmDialog';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { reportFailure, toast } from '@/components/Toast';
import { ValueRows } from '@/components/ValueRows';
import { currentLedger, useDevice } from '@/store/hooks';
import type { Write } from '@/store/queue';
import { save } from '@/store/save';
import { layout } from '@/styles/theme';

import { NEW, useStack } from '../routes';
import { typedRows, WRITE_TITLES } from './describe-write';
import { discardRefused } from './refused';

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
  const jobTypes = useDevice((state) => state.ledger.jobTypes);
  const { type, id } = write.command;
  const fix = write.key;
  const editJob = (): void =>
    navigation.navigate('jobEditor', { id: findOnShelf(currentLedger().jobs, id)?.id ?? NEW, fix });
  const editEntry = (): void =>
    navigation.navigate('entryEditor', { id: findOnShelf(currentLedger().entries, id)?.id ?? NEW, fix });
  const fixes: Partial<Record<typeof type, () => void>> = {
    'job.create': editJob,
    'job.update': editJob,
    'entry.create': editEntry,
    'entry.update': editEntry,
    'payout.create': () => navigation.popTo('tabs', { screen: 'payouts', params: { fix } }),
  };
  const onFix = fixes[type];
  const rows = typedRows(write, jobTypes, money);

  return (
    <Card title={WRITE_TITLES[type]} description={write.subject.name}>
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
