import type { Cents, MoneyFormat } from '@tracker/core/values/money';
import { omit } from '@tracker/core/values/objects';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { Segments } from '@/components/Segments';
import { layout } from '@/styles/theme';

import { AdjustmentLabel } from '../adjustments/AdjustmentLabel';
import type { Form, FormValues } from '../forms/use-form';

export type DifferenceChoice = 'carry' | 'jobs' | 'accept';

interface DifferenceFieldsProps<V extends FormValues & { label: string }> {
  form: Form<V>;
  asked: Cents;
  /** Received less asked. */
  difference: Cents;
  choice: DifferenceChoice;
  hasItems: boolean;
  onChoice(choice: DifferenceChoice): void;
  children: ReactNode;
}

/** What the main button will do. */
export function outcomeLabel(difference: Cents, choice: DifferenceChoice, money: MoneyFormat): string {
  const amount = money.format(Math.abs(difference));
  if (difference === 0) return 'Mark paid';
  if (choice === 'accept')
    return `Mark paid, with ${amount} as ${difference < 0 ? 'a deduction' : 'an extra'}`;
  return `Mark paid, with ${amount} ${difference < 0 ? 'still owed' : 'off the next pay'}`;
}

function differenceText(asked: Cents, difference: Cents, money: MoneyFormat): string {
  const amount = money.format(Math.abs(difference));
  if (asked < 0) return difference < 0 ? `That is ${amount} more than you owe.` : `You still owe ${amount}.`;
  return `That leaves you ${amount} ${difference < 0 ? 'short' : 'ahead'}.`;
}

/** For pay that isn't what was asked. */
export function DifferenceFields<V extends FormValues & { label: string }>({
  form,
  asked,
  difference,
  choice,
  hasItems,
  onChoice,
  children,
}: DifferenceFieldsProps<V>): ReactNode {
  const money = useMoney();
  const isShort = difference < 0;
  const labels = { carry: 'Carry it', jobs: isShort ? 'Leave out jobs' : 'Change jobs', accept: 'Accept it' };
  return (
    <>
      <View style={layout.tightStack}>
        <Notice signal="waiting" message={differenceText(asked, difference, money)} />
        <Segments
          label="The difference"
          labels={omit(labels, hasItems ? [] : ['jobs']) as typeof labels}
          value={choice}
          onChange={onChoice}
        />
      </View>
      {choice === 'accept' ? (
        <AdjustmentLabel form={form} kind={isShort ? 'deduction' : 'extra'} />
      ) : (
        children
      )}
    </>
  );
}
