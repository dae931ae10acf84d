import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { tick } from '@/services/haptics';

interface Message {
  text: string;
  isFailure?: boolean;
  undo?(): Promise<void>;
}

export const useToastMessage = create<Message | null>(() => null);

export function dismissToast(): void {
  useToastMessage.setState(null, true);
}

/** Undo belongs to the screen where it was offered; on any other it would only cover controls. */
export function withdrawUndo(): void {
  if (useToastMessage.getState()?.undo) dismissToast();
}

export function showMessage(message: Message): void {
  useToastMessage.setState(message, true);
  AccessibilityInfo.announceForAccessibility(message.text);
  tick(!message.isFailure);
}

export function toast(text: string, undo?: () => Promise<void>): void {
  showMessage({ text, undo });
}
