import { BASIS_LABELS } from '@tracker/core/records/pay-terms';
import { PROFILE_FIELDS, type Profile } from '@tracker/core/records/profile';
import { CURRENCIES } from '@tracker/core/values/currencies';
import type { MoneyFormat } from '@tracker/core/values/money';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { Choices } from '@/components/ChoiceField';
import { LinkRow } from '@/components/LinkRow';
import { useMoney } from '@/components/money-context';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast-messages';
import { updateRecord } from '@/store/record-actions';

import { ChangedMeanwhile } from '../forms/ChangedMeanwhile';
import { FormChoice, FormError, FormNumber, FormText } from '../forms/fields';
import { useSubmit } from '../forms/use-form';
import { useRecordForm } from '../forms/use-record-form';

type Name = 'name' | 'businessName' | 'currency' | 'defaultRate' | 'defaultBasis' | 'monthlyGoal';

interface Setting {
  /** The first gives the row its title. */
  names: readonly [Name, ...Name[]];
  hint: string;
  summary(profile: Profile, money: MoneyFormat): string | null;
}

const CHOICES: Partial<Record<Name, Choices>> = {
  currency: CURRENCIES.map((code) => [code, code]),
  defaultBasis: Object.entries(BASIS_LABELS),
};

const SETTINGS: readonly Setting[] = [
  { names: ['name'], hint: 'Shown on the Dashboard and on statements.', summary: ({ name }) => name },
  {
    names: ['businessName'],
    hint: 'Optional. Shown with your name.',
    summary: ({ businessName }) => businessName,
  },
  {
    names: ['defaultRate', 'defaultBasis'],
    hint: "What a new job starts with. Saved jobs don't change.",
    summary: ({ defaultRate, defaultBasis }, money) => `${money.rateText(defaultRate)}% of ${defaultBasis}`,
  },
  {
    names: ['monthlyGoal'],
    hint: 'Commission to earn in a month. The Dashboard shows whether you are on pace. Leave it empty for none.',
    summary: ({ monthlyGoal }, money) => (monthlyGoal ? money.format(monthlyGoal) : null),
  },
  { names: ['currency'], hint: 'A label only: nothing is converted.', summary: ({ currency }) => currency },
];

function SettingSheet({
  setting: { names, hint },
  profile,
  onClose,
}: {
  setting: Setting;
  profile: Profile;
  onClose(): void;
}): ReactNode {
  const { label } = PROFILE_FIELDS[names[0]];
  const form = useRecordForm('profile', names, profile);
  const submit = useSubmit(form, async (edited) => {
    await updateRecord('profile', profile, edited);
    onClose();
    toast(`${label} saved`);
  });
  const fields = names.map((name) => {
    const bound = { form, name, of: 'profile' } as const;
    const choices = CHOICES[name];
    const Input = PROFILE_FIELDS[name].kind === 'text' ? FormText : FormNumber;
    return choices ? (
      <FormChoice key={name} {...bound} choices={choices} />
    ) : (
      <Input key={name} {...bound} autoFocus onSubmitEditing={() => submit()} />
    );
  });
  return (
    <Sheet title={label} holdsTyping onClose={onClose} footer={<Button label="Save" onPress={submit} />}>
      <ChangedMeanwhile form={form} of="profile" record={profile} />
      {fields}
      <AppText variant="secondary" tone="quiet">
        {hint}
      </AppText>
      <FormError form={form} />
    </Sheet>
  );
}

/** Its rows show only what is saved. */
export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const money = useMoney();
  const [open, setOpen] = useState<Setting>();
  return (
    <Card title="Profile">
      <View>
        {SETTINGS.map((setting) => (
          <LinkRow
            key={setting.names[0]}
            title={PROFILE_FIELDS[setting.names[0]].label}
            detail={setting.summary(profile, money) ?? 'None'}
            onPress={() => setOpen(setting)}
          />
        ))}
      </View>
      {open && <SettingSheet setting={open} profile={profile} onClose={() => setOpen(undefined)} />}
    </Card>
  );
}
