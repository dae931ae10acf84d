import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { tick } from '@/services/haptics';

interface Message {
  text: string;
  isFailure?: boolean;
  undo?: Undo;
  /** Opens what it is about. */
  view?(): void;
}

interface Undo {
  action(): Promise<void>;
  /** Said once it is undone. */
  done: string;
}

const GLANCE_MS = 2_500;
const READ_MS = 7_000;

let timer: ReturnType<typeof setTimeout> | undefined;

export const useToastMessage = create<Message | null>(() => null);

export function dismissToast(): void {
  useToastMessage.setState(null, true);
}

/** Undo belongs to the screen where it was offered. */
export function withdrawUndo(): void {
  if (useToastMessage.getState()?.undo) dismissToast();
}

export function showMessage(message: Message): void {
  useToastMessage.setState(message, true);
  clearTimeout(timer);
  timer = setTimeout(dismissToast, message.undo || message.view || message.isFailure ? READ_MS : GLANCE_MS);
  AccessibilityInfo.announceForAccessibility(message.text);
  tick(!message.isFailure);
}

export function toast(text: string, undo?: Undo): void {
  showMessage({ text, undo });
}
