import { emptyLedger } from '@tracker/core/ledger/ledger';
import { PAY_TERM_FIELDS } from '@tracker/core/records/pay-terms';
import type { Profile } from '@tracker/core/records/profile';
import { newJob } from '@tracker/core/rules/jobs';
import { fromKeys, keysOf } from '@tracker/core/values/objects';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useMoney } from '@/components/money-context';
import { currentLedger } from '@/store/actions';
import { layout } from '@/styles/theme';

import { readTexts } from '../forms/record-texts';
import type { Form } from '../forms/use-form';
import { PayPanel } from '../jobs/PayPanel';
import type { TermsValues } from './TermsQuestions';

const TERM_NAMES = keysOf(PAY_TERM_FIELDS).filter((name) => name !== 'paySchedule');
const [TOTAL, PARTS] = [50_000, 4_000];

/** A job on the terms as they are typed. */
export function ExampleJob({ form }: { form: Form<TermsValues> }): ReactNode {
  const money = useMoney();
  const [paymentMethod, setPaymentMethod] = useState<'card' | 'cash'>('card');
  const texts = useWatch({ control: form.control, name: TERM_NAMES });
  const reading = readTexts(
    PAY_TERM_FIELDS,
    fromKeys(TERM_NAMES, (name) => texts[TERM_NAMES.indexOf(name)] ?? ''),
    money,
  );
  const profile: Profile = { ...currentLedger().profile, ...(reading.ok && reading.value) };
  const companyParts = profile.suppliesParts ? PARTS : 0;
  const job = {
    ...newJob(emptyLedger(profile), ''),
    total: TOTAL,
    materialCost: PARTS,
    companyParts,
    paymentMethod,
  };
  const other = paymentMethod === 'card' ? 'cash' : 'card';
  return (
    <PayPanel label="Example job" job={reading.ok ? job : reading.message}>
      <View style={layout.row}>
        <AppText variant="label" style={layout.grow}>
          {`Example: ${money.compact(TOTAL)} by ${paymentMethod}, ${money.compact(PARTS)} of your parts${companyParts ? ` and ${money.compact(companyParts)} from stock` : ''}`}
        </AppText>
        <Button
          label={`Try ${other}`}
          kind="text"
          small
          style={styles.switcher}
          onPress={() => setPaymentMethod(other)}
        />
      </View>
    </PayPanel>
  );
}

const styles = StyleSheet.create({ switcher: { marginVertical: -8, marginRight: -12 } });
