import type { Ledger } from '@tracker/core/ledger/ledger';
import { definitionOf } from '@tracker/core/records/collections';
import { recordTypeOf, verbOf } from '@tracker/core/rules/commands';
import { findAll } from '@tracker/core/rules/context';
import { review, type Review } from '@tracker/core/sync/review';
import { HELD, type Write } from '@tracker/core/sync/write';
import { notFound } from '@tracker/core/values/refusal';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ComparisonRows } from '@/components/ComparisonRows';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/toast-messages';
import { ValueRows } from '@/components/ValueRows';
import { closeRefused, sendRefused } from '@/store/sync-actions';
import { layout } from '@/styles/theme';

import { useStack } from '../routes';
import { clashRows, descriptionOf, reasonText, typedRows } from './describe-write';

function explanation(card: Write, { state, refusal }: Review): { message: string; detail?: string } {
  const { noun } = definitionOf(recordTypeOf(card.command.type));
  const obstacle = refusal && reasonText(card, refusal);
  if (state === 'deleted')
    return { message: notFound(noun).message, detail: obstacle ?? 'Another device deleted it.' };
  if (state === 'clash') {
    const message = `Another device changed this ${noun} meanwhile. Its version stands until you choose.`;
    return { message, detail: obstacle && `To keep yours: ${obstacle}` };
  }
  if (obstacle) return { message: obstacle };
  if (card.refusal?.code === HELD.setAside)
    return { message: 'Set aside, because the server kept failing on it.' };
  return { message: (card.refusal && reasonText(card, card.refusal)) || 'This waited for another change.' };
}

async function discard(card: Write): Promise<void> {
  const question = {
    title: 'Discard this change?',
    message: 'What you typed is lost.',
    confirmLabel: 'Discard',
  };
  if (await confirm(question)) await closeRefused([card]);
}

/** Opens the screen where the write can be corrected, if it has one. */
function useFix({ key: refusedKey, command }: Write, ledger: Ledger): (() => void) | undefined {
  const navigation = useStack();
  const { id } = command;
  switch (command.type) {
    case 'job.create':
    case 'job.update':
      return () => navigation.navigate('jobEditor', { id, refusedKey });
    case 'entry.create':
    case 'entry.update':
      return () => navigation.navigate('entryEditor', { id, refusedKey });
    case 'payout.create':
      if (!findAll(ledger.jobs, command.body.jobIds).some((job) => job.payoutStatus === 'pending'))
        return undefined;
      return () => navigation.popTo('tabs', { screen: 'payouts', params: { refusedKey } });
    default:
      return undefined;
  }
}

function isPaidElsewhere({ command }: Write, ledger: Ledger): boolean {
  return (
    command.type === 'payout.create' &&
    !ledger.payouts.has(command.id) &&
    command.body.jobIds.every((id) => ledger.jobs.get(id)?.payoutId)
  );
}

export function RefusedCard({ card, ledger }: { card: Write; ledger: Ledger }): ReactNode {
  const money = useMoney();
  const onFix = useFix(card, ledger);
  const outcome = review(card, ledger);
  const { state, commands, refusal } = outcome;
  const isDeletion = verbOf(card.command.type) === 'delete';
  const send = (done: string) => (): void =>
    reportFailure(sendRefused(card, commands).then(() => toast(done)));
  const close = (): void => reportFailure(closeRefused([card]));
  const heading = { title: card.title, description: descriptionOf(card, money) };

  if (state === 'clash') {
    return (
      <Card {...heading}>
        <Notice signal="waiting" {...explanation(card, outcome)} />
        <ComparisonRows headings={['Mine', 'Theirs']} rows={clashRows(card, outcome, ledger, money)} />
        <View style={layout.pair}>
          <Button
            label={isDeletion ? 'Delete anyway' : 'Keep mine'}
            kind={isDeletion ? 'dangerOutline' : 'outline'}
            small
            disabled={refusal !== undefined}
            style={layout.grow}
            onPress={send(isDeletion ? 'Deleted' : 'Kept yours')}
          />
          <Button label="Keep theirs" kind="outline" small style={layout.grow} onPress={close} />
        </View>
        {onFix && <Button label="Fix" small kind="text" onPress={onFix} />}
      </Card>
    );
  }
  const rows = typedRows(card, outcome, ledger, money);
  if (isPaidElsewhere(card, ledger)) {
    return (
      <Card {...heading}>
        <Notice
          signal="brand"
          message="Another device already marked the same work paid, so this payout wasn't recorded as well."
        />
        <ValueRows rows={rows} />
        <Button label="OK" small kind="outline" onPress={close} />
      </Card>
    );
  }
  return (
    <Card {...heading}>
      <Notice signal="waiting" {...explanation(card, outcome)} />
      {rows.length > 0 && <ValueRows rows={rows} />}
      <View style={layout.wrap}>
        {!refusal && state === 'deleted' && <Button label="Restore" small onPress={send('Restored')} />}
        {state === 'ready' && <Button label="Try again" small onPress={send('Sent again')} />}
        {onFix && <Button label="Fix" small kind={refusal ? 'solid' : 'outline'} onPress={onFix} />}
        <Button label="Discard" small kind="dangerOutline" onPress={() => reportFailure(discard(card))} />
      </View>
    </Card>
  );
}
