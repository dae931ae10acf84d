import { PAY_TERM_FIELDS } from '@tracker/core/records/pay-terms';
import type { Profile } from '@tracker/core/records/profile';
import { keysOf } from '@tracker/core/values/objects';
import { useMemo, type ReactNode } from 'react';

import { useMoney } from '@/components/money-context';
import { EditorScreen } from '@/features/forms/EditorScreen';
import { FormText } from '@/features/forms/fields';
import { textsOf, textsSchema } from '@/features/forms/record-texts';
import { useEditor } from '@/features/forms/use-editor';
import { ExampleJob } from '@/features/pay-terms/ExampleJob';
import { TermsQuestions, type TermsValues } from '@/features/pay-terms/TermsQuestions';
import { useWhileFocused } from '@/store/hooks';

const NAMES = ['companyName' as const, ...keysOf(PAY_TERM_FIELDS)];

/** The main company's terms, which are the profile's. */
export function PayTermsScreen(): ReactNode {
  const money = useMoney();
  const profile = useWhileFocused((state) => state.ledger.profile);
  const schema = useMemo(() => textsSchema('profile', money, NAMES), [money]);
  const textsFor = (source: Profile = profile): TermsValues => textsOf('profile', source, money, NAMES);
  const editor = useEditor({ type: 'profile', noun: 'pay terms', record: profile, textsFor, schema });
  return (
    <EditorScreen editor={{ ...editor, title: "How I'm paid" }} footer={<ExampleJob form={editor.form} />}>
      <TermsQuestions form={editor.form} />
      <FormText
        form={editor.form}
        of="profile"
        name="companyName"
        placeholder={profile.businessName ?? 'Optional'}
        hint="Who pays you. Shown on statements."
      />
    </EditorScreen>
  );
}
