import type { Ledger } from '@tracker/core/ledger/ledger';
import { definitionOf } from '@tracker/core/records/collections';
import { isPending } from '@tracker/core/reports/balances';
import { findPayables } from '@tracker/core/reports/payout-figures';
import { recordTypeOf } from '@tracker/core/rules/commands';
import { review, type Review } from '@tracker/core/sync/review';
import { HELD, type Write } from '@tracker/core/sync/write';
import { notFound } from '@tracker/core/values/refusal';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { ValueRows } from '@/components/ValueRows';
import { closeRefused } from '@/store/sync-actions';
import { layout } from '@/styles/theme';

import { useStack } from '../routes';
import { dropCard, sendCard } from './card-actions';
import { ClashCard } from './ClashCard';
import { descriptionOf, headingOf, reasonText, typedRows } from './describe-write';

function explanation(
  card: Write,
  { state, refusal }: Review,
  [awaited]: readonly Write[],
): { message: string; detail?: string } {
  const { noun } = definitionOf(recordTypeOf(card.command.type));
  const obstacle = refusal && reasonText(card, refusal);
  if (awaited)
    return {
      message: `This waits for your choice about ${headingOf(awaited)}.`,
      detail: 'It then follows by itself.',
    };
  if (state === 'deleted')
    return { message: notFound(noun).message, detail: obstacle ?? 'Another device deleted it.' };
  if (obstacle) return { message: obstacle };
  if (card.refusal?.code === HELD.setAside)
    return { message: 'Set aside, because the server kept failing on it.' };
  const earlier = card.refusal && reasonText(card, card.refusal);
  return {
    message: 'This can be sent again.',
    detail: earlier ? `Last time the server said: ${earlier}` : undefined,
  };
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
    case 'adjustment.create':
    case 'adjustment.update':
      return () => navigation.navigate('adjustmentEditor', { id, refusedKey });
    case 'company.create':
    case 'company.update':
      return () => navigation.navigate('companyEditor', { id, refusedKey });
    case 'payout.create':
      if (!findPayables(ledger, command.body).some(isPending)) return undefined;
      return () => navigation.popTo('tabs', { screen: 'payouts', params: { refusedKey } });
    default:
      return undefined;
  }
}

function isPaidElsewhere({ command }: Write, ledger: Ledger): boolean {
  if (command.type !== 'payout.create' || ledger.payouts.has(command.id)) return false;
  const { jobIds = [], adjustmentIds = [] } = command.body;
  const paid = findPayables(ledger, command.body).filter((item) => item.payoutId);
  return paid.length > 0 && paid.length === jobIds.length + adjustmentIds.length;
}

interface RefusedCardProps {
  card: Write;
  /** The cards that have to be dealt with first. */
  awaited: readonly Write[];
  ledger: Ledger;
}

export function RefusedCard({ card, awaited, ledger }: RefusedCardProps): ReactNode {
  const money = useMoney();
  const onFix = useFix(card, ledger);
  const outcome = review(card, ledger);
  const { state, commands, refusal } = outcome;
  if (state === 'clash') return <ClashCard card={card} outcome={outcome} ledger={ledger} onFix={onFix} />;

  const send = (done: string) => (): void => sendCard(card, commands, done);
  const heading = { title: headingOf(card), description: descriptionOf(card, money) };
  const rows = typedRows(card, outcome, ledger, money);
  if (isPaidElsewhere(card, ledger)) {
    return (
      <Card {...heading}>
        <Notice
          signal="brand"
          message="Another device already marked the same work paid, so this payout wasn't recorded as well."
        />
        <ValueRows rows={rows} />
        <Button label="OK" small kind="outline" onPress={() => dropCard(card, 'Removed')} />
      </Card>
    );
  }
  return (
    <Card {...heading}>
      <Notice signal="waiting" {...explanation(card, outcome, awaited)} />
      {rows.length > 0 && <ValueRows rows={rows} />}
      <View style={layout.wrap}>
        {!refusal && state === 'deleted' && <Button label="Restore" small onPress={send('Restored')} />}
        {state === 'ready' && awaited.length === 0 && (
          <Button label="Try again" small onPress={send('Sent again')} />
        )}
        {onFix && (
          <Button
            label="Fix"
            small
            kind={refusal && awaited.length === 0 ? 'solid' : 'outline'}
            onPress={onFix}
          />
        )}
        <Button label="Discard" small kind="dangerOutline" onPress={() => reportFailure(discard(card))} />
      </View>
    </Card>
  );
}
