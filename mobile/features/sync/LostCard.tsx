import type { Ledger } from '@tracker/core/ledger/ledger';
import { definitionOf } from '@tracker/core/records/collections';
import { recordTypeOf, verbOf } from '@tracker/core/rules/commands';
import { review } from '@tracker/core/sync/review';
import type { Write } from '@tracker/core/sync/write';
import { groupBy } from '@tracker/core/values/lists';
import type { MoneyFormat } from '@tracker/core/values/money';
import { capitalized, counted, formatCount } from '@tracker/core/values/text';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { confirm } from '@/components/ConfirmDialog';
import { reportFailure } from '@/components/errors';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/toast-messages';
import { afterPaint } from '@/services/idle';
import { closeRefused, putBackLost } from '@/store/sync-actions';

import { clashRows, descriptionOf, headingOf } from './describe-write';

const FIRST_SHOWN = 8;
const MORE_SHOWN = 50;

/** "3 jobs, 1 payout" */
function tally(cards: readonly Write[]): string {
  return [...groupBy(cards, ({ command }) => recordTypeOf(command.type))]
    .map(([type, ofType]) =>
      type === 'profile' ? 'your settings' : counted(ofType.length, definitionOf(type).noun),
    )
    .join(', ');
}

function detailOf(card: Write, ledger: Ledger, money: MoneyFormat): string {
  const outcome = review(card, ledger);
  const isEdit = outcome.commands[0] && verbOf(outcome.commands[0].type) === 'update';
  const edits = isEdit ? clashRows(card, outcome, ledger, money) : [];
  const changes = edits.map(({ label, values: [mine, theirs] }) => `${label}: ${theirs} → ${mine}`);
  return [descriptionOf(card, money), ...changes].join('\n');
}

async function discard(cards: readonly Write[]): Promise<void> {
  const question = {
    title: 'Discard for good?',
    message: `This device may hold the last copy of these changes to ${tally(cards)}.`,
    confirmLabel: 'Discard',
  };
  if (await confirm(question)) await closeRefused(cards);
}

/** All that this device has and the server lost. */
export function LostCard({ cards, ledger }: { cards: readonly Write[]; ledger: Ledger }): ReactNode {
  const money = useMoney();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const [isBusy, setIsBusy] = useState(false);

  async function putAllBack(): Promise<void> {
    setIsBusy(true);
    await afterPaint();
    await putBackLost().finally(() => setIsBusy(false));
    toast('Put back');
  }

  return (
    <Card title="The server has lost some of your work" description={capitalized(tally(cards))}>
      <Notice
        signal="waiting"
        message="This device still has it. It is left out of your totals until you put it back."
      />
      <Button
        label="Put back"
        icon="cloud-upload-outline"
        busy={isBusy}
        onPress={() => reportFailure(putAllBack())}
      />
      {cards.slice(0, shown).map((card) => (
        <View key={card.key}>
          <AppText variant="label">{headingOf(card)}</AppText>
          <AppText variant="secondary" tone="quiet">
            {detailOf(card, ledger, money)}
          </AppText>
        </View>
      ))}
      {cards.length > shown && (
        <Button
          label={`Show more (${formatCount(cards.length - shown)})`}
          kind="text"
          small
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
      <Button label="Discard all" kind="dangerOutline" small onPress={() => reportFailure(discard(cards))} />
    </Card>
  );
}
