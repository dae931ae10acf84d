import { usePreventRemove } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { confirm } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';

import { useStack } from '../routes';
import type { FormValues } from './read-form';
import type { Editor } from './use-editor';

interface EditorScreenProps<V extends FormValues> {
  title: string;
  editor: Editor<V>;
  failure: string | null;
  onSave(): void;
  /** The record was deleted on another device while it was open here. */
  isDeleted: boolean;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function EditorScreen<V extends FormValues>({ editor, ...props }: EditorScreenProps<V>): ReactNode {
  const navigation = useStack();
  return (
    <Screen
      title={props.title}
      onBack={navigation.goBack}
      actions={<Button label="Save" icon="checkmark" small onPress={props.onSave} />}
    >
      <LeaveGuard editor={editor} />
      <Notice isBanner signal="bad" message={props.failure} />
      <Page>
        {editor.isRestored && (
          <Notice
            signal="brand"
            message="Here is what you were typing."
            action={{ label: 'Start over', onPress: editor.startOver }}
          />
        )}
        {props.isDeleted && (
          <Notice signal="waiting" message="This was deleted elsewhere. Saving adds it again." />
        )}
        {props.children}
      </Page>
      {props.footer}
    </Screen>
  );
}

/** A component of its own, so that the first keystroke doesn't render the whole form again. */
function LeaveGuard<V extends FormValues>({ editor }: { editor: Editor<V> }): ReactNode {
  const navigation = useStack();
  const { form, hasChanges } = editor;
  const [isGuarding, setIsGuarding] = useState(false);
  useEffect(() => {
    const check = (): void => startTransition(() => setIsGuarding(hasChanges()));
    check();
    return form.subscribe({ formState: { values: true }, callback: check });
  }, [form, hasChanges]);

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
