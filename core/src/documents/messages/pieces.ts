import { INVISIBLE } from '../../values/typed-number';
import { CHAT_PREFIX, EXTENSION, LABEL } from './patterns';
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

export function linesOf(message: string): string[] {
  return message
    .replace(INVISIBLE, '')
    .replace(/(\d)[\u00a0\u202f](?=\d{3}\b)/g, '$1')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/\*([^*\n]{1,200})\*/g, '$1')
    .replace(/[\u2010-\u2012]/g, '-')
    .replace(CHAT_PREFIX, '')
    .replace(EXTENSION, '$1 ext. $2')
    .split(/\n| [/|] /)
    .map(trimmed)
    .filter(Boolean);
}

export function piecesOf(line: string): Piece[] {
  const labels = [...line.matchAll(LABEL)];
  const labelled = labels.map(({ 0: heading, 1: word = '', index }, order) => ({
    text: trimmed(line.slice(index + heading.length, labels[order + 1]?.index)),
    label: meaningOf(LABELS, word),
    heading,
  }));
  return [{ text: trimmed(line.slice(0, labels[0]?.index)) }, ...labelled].filter(({ text }) => text);
}
