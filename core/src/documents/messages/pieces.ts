import { INVISIBLE } from '../../values/typed-number';
import {
  CHAT_PREFIX,
  DASHED_LABEL,
  EXTENSION,
  HANGING_COLON,
  LABEL,
  NEEDLESS_LABEL,
  NOTES_LABEL,
  ORNAMENTS,
  TICKET_LINE,
} from './patterns';
import { LABELS, meaningOf, type Label } from './words';

/** A line of a message, or the part of one from a label to the next. */
export interface Piece {
  text: string;
  label?: Label;
  /** The label as it was written. */
  heading?: string;
}

export function trimmed(text: string): string {
  return text.replace(/^(?:[\s,;:•]|- )+/, '').replace(/(?<![\s,;-])[\s,;-]+$/, '');
}

export function plain(line: string): string {
  return line.replace(ORNAMENTS, '').replace(NEEDLESS_LABEL, '').replace(DASHED_LABEL, '$1: ') || line;
}

export function linesOf(message: string): string[] {
  return message
    .replace(INVISIBLE, '')
    .replace(/(\d)[\u00a0\u202f](?=\d{3}\b)/g, '$1')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\*([^*\n]{1,200})\*/g, '$1')
    .replace(/[\u2010-\u2012]/g, '-')
    .replace(CHAT_PREFIX, '')
    .replace(EXTENSION, '$1 ext. $2')
    .replace(HANGING_COLON, ': ')
    .split('\n')
    .flatMap((line) => (NOTES_LABEL.test(plain(line)) ? line : line.split(/ [/|] /)))
    .map(trimmed)
    .filter(Boolean);
}

/** Two numbers under the same heading. A job and its invoice may well have one each. */
export function hasSeveralJobs(lines: readonly string[]): boolean {
  const found = lines
    .map((line) => TICKET_LINE.exec(plain(line).toLowerCase()))
    .filter((match) => match !== null);
  return new Set(found.map(([whole]) => whole)).size > new Set(found.map(([, heading]) => heading)).size;
}

export function piecesOf(line: string): Piece[] {
  // A line of notes is prose, whatever colons it has.
  const labels = [...line.matchAll(LABEL)].slice(0, NOTES_LABEL.test(line) ? 1 : undefined);
  const labelled = labels.map(({ 0: heading, 1: word = '', index }, order) => ({
    text: trimmed(line.slice(index + heading.length, labels[order + 1]?.index)),
    label: meaningOf(LABELS, word),
    heading,
  }));
  return [{ text: trimmed(line.slice(0, labels[0]?.index)) }, ...labelled].filter(({ text }) => text);
}
