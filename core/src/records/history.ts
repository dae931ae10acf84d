import { derived, text } from './fields';

/**
 * A record's history is the stamps of the writes that made it, oldest first. Comparing two tells whether
 * one version grew out of the other, with no clock or counter that a restore could turn back.
 */
export type History = string;

/** What is left of a deleted record. */
export interface Tombstone {
  /** The record's `recordKey`. */
  id: string;
  history: History;
}

const STAMP_LENGTH = 8;
// A version further back than this counts as unrelated, which costs a question and no data.
const MOST_STAMPS = 32;

export const MAX_HISTORY = STAMP_LENGTH * MOST_STAMPS;
export const HISTORY_FIELD = derived(text('History', MAX_HISTORY));

export function recordKey(type: string, id: string): string {
  return type === 'profile' ? type : `${type}/${id}`;
}

/** `stamp` is any random text of eight characters or more. */
export function withStamp(history: History, stamp: string): History {
  return (history + stamp.slice(-STAMP_LENGTH)).slice(-MAX_HISTORY);
}

/** Whether `history` is the version `other`, or grew out of it. */
export function descendsFrom(history: History, other: History): boolean {
  return history.includes(other.slice(-STAMP_LENGTH));
}
