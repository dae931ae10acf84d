import type { Ledger } from '@tracker/core/ledger/ledger';
import { definitionOf } from '@tracker/core/records/collections';
import { recordTypeOf, verbOf, type Command } from '@tracker/core/rules/commands';
import { review, type Review } from '@tracker/core/sync/review';
import type { Write } from '@tracker/core/sync/write';
import { omit, type Values } from '@tracker/core/values/objects';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ComparisonRows, type Side } from '@/components/ComparisonRows';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { layout } from '@/styles/theme';

import { dropCard, sendCard } from './card-actions';
import { clashRows, descriptionOf, headingOf, reasonText } from './describe-write';

interface ClashCardProps {
  card: Write;
  outcome: Review;
  ledger: Ledger;
  onFix?(): void;
}

/** Both versions of a record. The user keeps one, or taps the values to keep from each. */
export function ClashCard({ card, outcome, ledger, onFix }: ClashCardProps): ReactNode {
  const money = useMoney();
  const [picks, setPicks] = useState<Record<string, Side>>({});
  const { noun } = definitionOf(recordTypeOf(card.command.type));
  const isDeletion = verbOf(card.command.type) === 'delete';
  const rows = clashRows(card, outcome, ledger, money);
  const names = rows.flatMap(({ name }) => name ?? []);
  const canMix = !isDeletion && names.length > 1;
  const isMixing = Object.keys(picks).length > 0;
  const theirs = names.filter((name) => picks[name] === 1);
  const mixed = { ...card.command, body: omit<Values>(card.command.body, theirs) } as Command;
  const { commands, refusal } = isMixing ? review({ ...card, command: mixed }, ledger) : outcome;

  return (
    <Card title={headingOf(card)} description={descriptionOf(card, money)}>
      <Notice
        signal="waiting"
        message={`Another device changed this ${noun} meanwhile. Its version stands until you choose.`}
        detail={
          refusal
            ? `To keep yours: ${reasonText(card, refusal)}`
            : canMix
              ? 'To keep some of each, tap the values.'
              : undefined
        }
      />
      <ComparisonRows
        headings={['Mine', 'Theirs']}
        rows={rows}
        picks={picks}
        onPick={canMix ? (name, side) => setPicks({ ...picks, [name]: side }) : undefined}
      />
      {isMixing ? (
        <Button
          label="Keep the ticked values"
          small
          disabled={refusal !== undefined || names.some((name) => !(name in picks))}
          onPress={() => sendCard(card, commands, 'Kept')}
        />
      ) : (
        <View style={layout.pair}>
          <Button
            label={isDeletion ? 'Delete anyway' : 'Keep mine'}
            kind={isDeletion ? 'dangerOutline' : 'outline'}
            small
            disabled={refusal !== undefined}
            style={layout.grow}
            onPress={() => sendCard(card, commands, isDeletion ? 'Deleted' : 'Kept yours')}
          />
          <Button
            label="Keep theirs"
            kind="outline"
            small
            style={layout.grow}
            onPress={() => dropCard(card, 'Kept theirs')}
          />
        </View>
      )}
      {onFix && <Button label="Fix" small kind="text" onPress={onFix} />}
    </Card>
  );
}
