/** What becomes of a message's parts once every step has had its turn. */
import type { EditableOf } from '../../records/collections';
import { groupBy } from '../../values/lists';
import { readClosing, type Closing } from './closing';
import type { Token } from './money-tokens';
import { ADDRESS, LIKE_PAYMENT, NOTES_LABEL } from './patterns';
import type { Piece } from './pieces';

/** Only the fields that the message gives. */
export type MessageValues = Partial<EditableOf<'jobs'>>;

/** `values` is set once it is understood, and `tokens` once it is seen to be about money. */
export type Part = Piece & { line?: number; values?: MessageValues; tokens?: Token[] };

export function isOpenPart({ values, tokens }: Part): boolean {
  return !values && !tokens;
}

export function hasAmount(tokens: readonly Token[] = []): boolean {
  return tokens.some(({ kind }) => kind === 'amount');
}

/** Payments aren't added up if one of them may be unread, or another address's. */
export function closingIn(parts: readonly Part[]): Closing | undefined {
  const all = parts.flatMap(({ tokens }): Token[] =>
    tokens ? [...tokens, { kind: 'end', text: '', at: 0 }] : [],
  );
  const castsDoubt = (part: Part, index: number): boolean =>
    isOpenPart(part) &&
    (!part.label || part.label === 'address') &&
    (hasAmount(parts[index - 1]?.tokens) || hasAmount(parts[index + 1]?.tokens)) &&
    (LIKE_PAYMENT.test(part.text) || ADDRESS.test(part.text));
  return all.some(({ kind }) => kind === 'total') || !parts.some(castsDoubt) ? readClosing(all) : undefined;
}

/** A line of which nothing was understood is kept as it was written. */
export function notesOf(lines: readonly string[], parts: readonly Part[], hasClosing: boolean): string[] {
  const byLine = groupBy(parts, ({ line }) => line);
  return lines.flatMap((whole, line) => {
    const all = byLine.get(line) ?? [];
    const left = all.filter(({ values, tokens }) => !values && !(tokens && hasClosing));
    if (left.length > 0 && left.length === all.length) return whole.replace(NOTES_LABEL, '');
    return left.map(({ heading, label, text }) =>
      heading && label !== 'notes' ? `${heading} ${text}` : text,
    );
  });
}
