import { BASIS_LABELS } from '@tracker/core/records/pay-terms';
import type { Profile } from '@tracker/core/records/profile';
import { CURRENCIES } from '@tracker/core/values/currencies';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { Choices } from '@/components/ChoiceField';
import { toast } from '@/components/toast-messages';
import { updateRecord } from '@/store/record-actions';
import { layout } from '@/styles/theme';

import { ChangedMeanwhile } from '../forms/ChangedMeanwhile';
import { FormChoice, FormError, FormNumber, FormText } from '../forms/fields';
import { useSubmit } from '../forms/use-form';
import { useRecordForm } from '../forms/use-record-form';

const CURRENCY_CHOICES: Choices = CURRENCIES.map((code) => [code, code]);
const PROFILE = ['name', 'businessName', 'currency'] as const;
const DEFAULTS = ['defaultBasis', 'defaultRate'] as const;

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const form = useRecordForm('profile', PROFILE, profile);
  const submit = useSubmit(form, async (edited) => {
    await updateRecord('profile', profile, edited);
    toast('Profile saved');
  });
  return (
    <Card title="Profile" description="Shown on the Dashboard and on statements.">
      <FormText form={form} of="profile" name="name" next="businessName" autoComplete="name" />
      <FormText form={form} of="profile" name="businessName" placeholder="Optional" />
      <FormChoice
        form={form}
        of="profile"
        name="currency"
        hint="A label only: nothing is converted."
        choices={CURRENCY_CHOICES}
      />
      <FormError form={form} />
      <ChangedMeanwhile form={form} of="profile" record={profile} />
      <Button label="Save profile" onPress={submit} />
    </Card>
  );
}

export function DefaultsCard({ profile }: { profile: Profile }): ReactNode {
  const form = useRecordForm('profile', DEFAULTS, profile);
  const submit = useSubmit(form, async (edited) => {
    await updateRecord('profile', profile, edited);
    toast('Defaults saved');
  });
  return (
    <Card title="Commission" description="What a new job starts with. Saved jobs don't change.">
      <View style={layout.pair}>
        <View style={layout.grow}>
          <FormChoice form={form} of="profile" name="defaultBasis" choices={Object.entries(BASIS_LABELS)} />
        </View>
        <View style={layout.grow}>
          <FormNumber form={form} of="profile" name="defaultRate" onSubmitEditing={() => submit()} />
        </View>
      </View>
      <FormError form={form} />
      <ChangedMeanwhile form={form} of="profile" record={profile} />
      <Button label="Save defaults" onPress={submit} />
    </Card>
  );
}
