import type { Ledger } from '@tracker/core/ledger/ledger';
import type { CompanyId } from '@tracker/core/records/company';
import { balanceOf, owingIn, pendingOf } from '@tracker/core/reports/balances';
import { mayOweOffice, paydayBody } from '@tracker/core/rules/payday';
import { dueSum, isJob, type Payable } from '@tracker/core/rules/payouts';
import type { Write } from '@tracker/core/sync/write';
import type { Day } from '@tracker/core/values/days';
import type { Cents, MoneyFormat } from '@tracker/core/values/money';
import { invalid } from '@tracker/core/values/refusal';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { newId } from '@/services/ids';
import { closeRefused } from '@/store/sync-actions';

import { textsSchema } from '../forms/record-texts';
import { useSubmit, useTextForm } from '../forms/use-form';
import { DifferenceFields, outcomeLabel, type DifferenceChoice } from './DifferenceFields';
import { PayableChecklist } from './PayableChecklist';
import { recordPayout } from './payout-actions';
import { countOfPayables } from './payout-rows';
import { PayoutFields, payoutSchema, readReceived, ReceivedFields, receivedTexts } from './PayoutFields';
import { PayoutFooter } from './PayoutFooter';
import { PossibleCauses } from './PossibleCauses';
import { LeftOutNotice, typedInRefused } from './refused-payout';
import { useSelection } from './use-selection';

export interface Paying {
  companyId: CompanyId;
  items: readonly Payable[];
  /** The refused payout that this one puts right. */
  card?: Write;
}

interface MarkPaidSheetProps extends Paying {
  ledger: Ledger;
  today: Day;
  /** What the office's own list comes to. */
  listedAmount?: Cents;
  onPaid(): void;
  onClose(): void;
}

function titleOf(items: readonly Payable[], asked: Cents, money: MoneyFormat): string {
  if (items.length === 0) return 'A payment with no jobs';
  return `${asked < 0 ? 'You owe ' : ''}${money.format(Math.abs(asked))} for ${countOfPayables(items)}`;
}

export function MarkPaidSheet({
  ledger,
  today,
  companyId,
  card,
  onPaid,
  onClose,
  ...props
}: MarkPaidSheetProps): ReactNode {
  const money = useMoney();
  // What it opened with stays: a job paid elsewhere meanwhile is refused by name, not dropped unseen.
  const opened = useMemo(
    () => props.items.map((item) => (isJob(item) ? ledger.jobs : ledger.adjustments).get(item.id) ?? item),
    [ledger, props.items],
  );
  const candidates = useMemo(
    () => [...new Set([...opened, ...pendingOf(ledger, companyId)])],
    [opened, ledger, companyId],
  );
  const selection = useSelection(candidates, opened);
  const { items } = selection;
  const { carried } = balanceOf(companyId, owingIn(ledger));
  const asked = dueSum(items) + carried;

  const refused = card?.command.type === 'payout.create' ? card.command : undefined;
  const listedTexts = props.listedAmount === undefined ? undefined : receivedTexts(props.listedAmount, money);
  const retyped = refused ? typedInRefused(refused.body, money) : listedTexts;
  const [firstDay] = useState(today);
  // The amount follows what is asked until the user has typed one.
  const [askedWhenTyped, setAskedWhenTyped] = useState(retyped?.received ? asked : undefined);
  const schema = useMemo(
    () => payoutSchema(money).and(textsSchema('adjustments', money, ['label'])),
    [money],
  );
  const form = useTextForm(
    schema,
    { ...receivedTexts(askedWhenTyped ?? asked, money), paidDate: firstDay, note: '', label: '' },
    retyped,
  );
  const [received, payer] = useWatch({ control: form.control, name: ['received', 'payer'] });
  const reading = readReceived({ received, payer }, money);
  const difference = reading.ok && askedWhenTyped !== undefined ? reading.value - asked : 0;
  const [choice, setChoice] = useState<DifferenceChoice>(refused?.body.adjustment ? 'accept' : 'carry');
  const [listed, setListed] = useState<readonly Payable[]>();

  // Accepting this payday's difference needn't forgive an earlier one.
  const ownDifference = difference + carried;
  const mayKeepCarried =
    choice === 'accept' && carried !== 0 && items.length > 0 && difference !== 0 && ownDifference !== 0;
  const [chosenKeep, setKeep] = useState<boolean>();
  const keepsCarried = mayKeepCarried && (chosenKeep ?? Math.abs(ownDifference) < Math.abs(difference));

  const submit = useSubmit(form, async ({ label, received: amount, ...typed }) => {
    if (items.length === 0 && amount === 0 && (choice !== 'accept' || difference === 0))
      throw invalid({ received: 'Enter an amount' });
    const body = paydayBody({
      companyId,
      items,
      carried: keepsCarried ? 0 : carried,
      received: amount,
      acceptAs: choice === 'accept' ? label : undefined,
    });
    await recordPayout(
      refused?.id ?? newId(),
      { ...body, ...typed },
      `${money.format(Math.abs(amount))} marked paid`,
    );
    if (card) await closeRefused([card]);
    onPaid();
  });

  return (
    <Sheet
      title={titleOf(items, asked, money)}
      holdsTyping
      onClose={onClose}
      footer={
        <PayoutFooter
          {...{ form, items }}
          label={outcomeLabel(keepsCarried ? ownDifference : difference, choice, money)}
          onSubmit={submit}
        />
      }
    >
      {refused && <LeftOutNotice ledger={ledger} body={refused.body} selection={selection} />}
      <ReceivedFields
        form={form}
        isEitherWay={carried < 0 || mayOweOffice(items)}
        hint={
          carried === 0 ? undefined : `What is asked includes ${money.format(carried)} carried from earlier.`
        }
        onEdit={() => setAskedWhenTyped(askedWhenTyped ?? asked)}
      />
      {difference !== 0 && (
        <DifferenceFields
          {...{ form, asked, difference, choice }}
          hasItems={opened.length > 0}
          onChoice={setChoice}
        >
          {ownDifference === 0 ? (
            <AppText tone="quiet">That is just what was carried from earlier.</AppText>
          ) : (
            <PossibleCauses {...{ candidates, selection, difference, today }} onChoose={setListed} />
          )}
        </DifferenceFields>
      )}
      {mayKeepCarried && (
        <SwitchRow
          label={`Keep carrying the ${money.format(Math.abs(carried))} from earlier`}
          isOn={keepsCarried}
          onChange={setKeep}
        />
      )}
      {listed || choice === 'jobs' ? (
        <PayableChecklist
          {...{ selection, today }}
          items={choice === 'jobs' || !listed ? candidates : listed}
        />
      ) : (
        difference === 0 &&
        items.length > 1 && (
          <Button
            label="Leave out jobs"
            kind="text"
            small
            style={styles.lister}
            onPress={() => setListed(opened)}
          />
        )
      )}
      <PayoutFields form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lister: { alignSelf: 'flex-start', marginLeft: -12, marginVertical: -10 },
});
