import { usePreventRemove } from '@react-navigation/native';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';

import { useStack } from '../routes';
import { ChangedMeanwhile } from './ChangedMeanwhile';
import { FormError } from './fields';
import type { Editor } from './use-editor';
import type { FormValues } from './use-form';

interface EditorScreenProps<V extends FormValues> {
  editor: Editor<V>;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function EditorScreen<V extends FormValues>({ editor, ...props }: EditorScreenProps<V>): ReactNode {
  const navigation = useStack();
  const { form, record } = editor;
  // A refusal was about the record as it was then.
  useEffect(() => () => form.clearErrors('root'), [form, record]);

  function startOver(): void {
    const question = {
      title: 'Start over?',
      message: "What you typed here isn't saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
    };
    void confirm(question).then((isYes) => isYes && editor.startOver());
  }

  return (
    <Screen
      title={editor.title}
      footer={props.footer}
      onBack={navigation.goBack}
      actions={<Button label="Save" icon="checkmark" small onPress={() => editor.save()} />}
    >
      <LeaveGuard editor={editor} />
      <FormError form={editor.form} isBanner />
      {editor.record && (
        <ChangedMeanwhile
          form={editor.form}
          of={editor.type}
          record={editor.record}
          outdated={editor.outdated}
          isBanner
        />
      )}
      <Page>
        {editor.isRestored && (
          <Notice
            signal="brand"
            message="Here is what you were typing."
            action={{ label: 'Start over', onPress: startOver }}
          />
        )}
        {editor.isDeleted && (
          <Notice signal="waiting" message="This was deleted elsewhere. Saving adds it again." />
        )}
        {props.children}
      </Page>
    </Screen>
  );
}

/** A component of its own, so that the first keystroke doesn't render the whole form again. */
function LeaveGuard<V extends FormValues>({ editor }: { editor: Editor<V> }): ReactNode {
  const navigation = useStack();
  const { form, hasChanges } = editor;
  const isGuarding = useDeferredValue(useFormState({ control: form.control }).isDirty);

  usePreventRemove(isGuarding, ({ data }) => {
    const leave = (): void => {
      editor.finish();
      navigation.dispatch(data.action);
    };
    if (!hasChanges()) return leave();
    void confirm({
      title: 'Discard changes?',
      message: "What you typed here isn't saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isYes) => isYes && leave());
  });
  return null;
}
