import type { ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';

import { layout } from '@/styles/theme';
import { SIZE } from '@/styles/tokens';

import { AppText } from './AppText';
import { Button } from './Button';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Saying yes loses nothing. */
  isHarmless?: boolean;
}

const useOpenQuestion = create<(Question & { answer(isYes: boolean): void }) | null>(() => null);

export function dismissQuestion(): void {
  useOpenQuestion.getState()?.answer(false);
}

/** Asks before something is lost. Close any Sheet first: on a phone it would cover the question. */
export function confirm(question: Question): Promise<boolean> {
  Keyboard.dismiss();
  dismissQuestion();
  return new Promise((resolve) => {
    const answer = (isYes: boolean): void => {
      useOpenQuestion.setState(null, true);
      resolve(isYes);
    };
    useOpenQuestion.setState({ ...question, answer }, true);
  });
}

export function ConfirmDialog(): ReactNode {
  const question = useOpenQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', answer } = question;
  const dialog = (
    <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
      <View style={styles.content}>
        <AppText role="heading" aria-level={2} variant="section">
          {title}
        </AppText>
        <AppText tone="quiet">{message}</AppText>
        <View style={[layout.wrap, styles.actions]}>
          <Button label={cancelLabel} kind="outline" onPress={() => answer(false)} />
          <Button
            label={confirmLabel}
            kind={question.isHarmless ? 'solid' : 'danger'}
            onPress={() => answer(true)}
          />
        </View>
      </View>
    </Dialog>
  );
  // A Modal keeps the keyboard's and TalkBack's focus inside. iOS can't open one while a Sheet is closing.
  if (Platform.OS === 'ios') return dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      {dialog}
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 420, borderRadius: SIZE.cardRadius },
  content: { gap: 8, paddingHorizontal: SIZE.gutter, paddingBottom: SIZE.gutter },
  actions: { justifyContent: 'flex-end', marginTop: 12 },
});
