import { changedFields, type BodyOf } from '@tracker/core/commands';
import { CURRENCIES } from '@tracker/core/currencies';
import { BASIS_LABELS } from '@tracker/core/labels';
import type { Profile } from '@tracker/core/records';
import { BODY_SCHEMAS } from '@tracker/core/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { Choices } from '@/components/ChoiceField';
import { useMoney } from '@/components/money-context';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toast';
import { saveProfile } from '@/store/save';
import { layout } from '@/styles/theme';

import { FormChoice, FormNumber, FormText } from '../forms/fields';
import { readForm, required } from '../forms/read-form';
import { useSubmit, useTextForm } from '../forms/use-form';

const CURRENCY_CHOICES: Choices = CURRENCIES.map((code) => [code, code]);
const schema = BODY_SCHEMAS['profile.update'];

async function saveChanges(profile: Profile, edited: BodyOf<'profile.update'>, done: string): Promise<void> {
  await saveProfile(changedFields<BodyOf<'profile.update'>>(profile, edited));
  toast(done);
}

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const form = useTextForm({
    name: profile.name,
    businessName: profile.businessName ?? '',
    currency: profile.currency,
  });
  const { submit, failure } = useSubmit(form, (values) =>
    saveChanges(
      profile,
      readForm(schema, { ...values, businessName: values.businessName || null }),
      'Profile saved',
    ),
  );
  return (
    <Card title="Profile" description="Shown on the Dashboard and on statements.">
      <FormText form={form} name="name" label="Name" next="businessName" autoComplete="name" />
      <FormText form={form} name="businessName" label="Business name" placeholder="Optional" />
      <FormChoice
        form={form}
        name="currency"
        label="Currency"
        hint="A label only: nothing is converted."
        choices={CURRENCY_CHOICES}
      />
      <Notice signal="bad" message={failure} />
      <Button label="Save profile" onPress={submit} />
    </Card>
  );
}

export function DefaultsCard({ profile }: { profile: Profile }): ReactNode {
  const money = useMoney();
  const form = useTextForm({
    defaultBasis: String(profile.defaultBasis),
    defaultRate: money.rateText(profile.defaultRate),
  });
  const { submit, failure } = useSubmit(form, ({ defaultBasis, defaultRate }) => {
    const rate = required(money.readRate(defaultRate), 'Enter a rate, such as 10');
    return saveChanges(profile, readForm(schema, { defaultBasis }, { defaultRate: rate }), 'Defaults saved');
  });
  return (
    <Card title="Commission" description="What a new job starts with. Saved jobs don't change.">
      <View style={layout.pair}>
        <View style={layout.grow}>
          <FormChoice
            form={form}
            name="defaultBasis"
            label="Default basis"
            choices={Object.entries(BASIS_LABELS)}
          />
        </View>
        <View style={layout.grow}>
          <FormNumber
            form={form}
            name="defaultRate"
            label="Default rate"
            isRate
            onSubmitEditing={() => submit()}
          />
        </View>
      </View>
      <Notice signal="bad" message={failure} />
      <Button label="Save defaults" onPress={submit} />
    </Card>
  );
}
