import type { Ledger } from '@tracker/core/ledger/ledger';
import { fieldOf } from '@tracker/core/records/collections';
import { COPIED_TERM_FIELDS, type PayTerms } from '@tracker/core/records/pay-terms';
import { keysOf } from '@tracker/core/values/objects';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { reportFailure } from '@/components/errors';
import { Pair } from '@/components/Pair';
import { setPreferences, usePreference } from '@/store/preferences';

import { useStack } from '../routes';

// By then the user has found their own way.
const JOBS_UNTIL_SETTLED = 5;

/** On a new account's Dashboard. */
export function TermsOffer({ ledger: { profile, jobs } }: { ledger: Ledger }): ReactNode {
  const navigation = useStack();
  const answered = usePreference('termsOfferedTo');
  const isSetUp = [...keysOf(COPIED_TERM_FIELDS), 'suppliesParts', 'paySchedule'].some(
    (name) => !isEqual(profile[name as keyof PayTerms], fieldOf('profile', name).default),
  );
  if (isSetUp || jobs.size >= JOBS_UNTIL_SETTLED || answered.includes(profile.createdAt)) return null;
  const dismiss = (): void =>
    reportFailure(setPreferences({ termsOfferedTo: [...answered, profile.createdAt] }));
  return (
    <Card
      title="How are you paid?"
      description="Cash that you keep, parts, tax and card fees all change what you're owed."
    >
      <Pair>
        <Button
          label="Set it up"
          kind="outline"
          small
          onPress={() => {
            dismiss();
            navigation.navigate('payTerms');
          }}
        />
        <Button label="No thanks" kind="text" small onPress={dismiss} />
      </Pair>
    </Card>
  );
}
