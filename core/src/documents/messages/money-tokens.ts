/** Finds the words and amounts that a closing is made of. */
import type { PaymentMethod } from '../../records/pay-terms';
import { memoize } from '../../values/memoize';
import type { Cents, MoneyFormat } from '../../values/money';
import {
  AMOUNT_WORDS,
  anyOf,
  CLOSING_PROMPT,
  CLOSING_WORDS,
  escaped,
  FILLER_WORDS,
  meaningOf,
  METHOD_WORDS,
  TIME_FILLER_WORDS,
  type AmountName,
} from './words';

export interface Token {
  /** `cost` is any named amount but the total and the tip. `end` is the end of a line. */
  kind: 'amount' | 'method' | 'total' | 'tip' | 'cost' | 'closing' | 'end';
  text: string;
  at: number;
  cents?: Cents;
  hasSign?: boolean;
  /** A colon ties a word to what follows it. */
  hasColon?: boolean;
  method?: PaymentMethod;
  name?: AmountName;
}

const CLOSINGS = [...CLOSING_WORDS, CLOSING_PROMPT];
export const MONEY_WORD = anyOf([...Object.values({ ...METHOD_WORDS, ...AMOUNT_WORDS }).flat(), ...CLOSINGS]);
// A ZIP code or a job number, unless something says otherwise.
const LONG_NUMBER = /^\d{5,}$/;

const tokenPattern = memoize((money: MoneyFormat) => {
  const sign = `(?:${escaped(money.symbol)}|[$€£]|usd|dollars)`;
  const number = String.raw`\d+(?:[.,'’]\d+)*`;
  const amount = String.raw`(${sign} ?)?(${number}(?:\+${number})*)(${sign}| ${sign}(?! ?\d))?`;
  const filler = String.raw`${anyOf(FILLER_WORDS)}\b:?|${anyOf(TIME_FILLER_WORDS)}\b(?! \d):?|[,;()+&!]|[.-](?![\d$€£])`;
  return new RegExp(String.raw`(${MONEY_WORD})(?![a-z])( ?[:=])?|${amount}|(${filler})|\S+`, 'gi');
});

function wordToken(word: string): Pick<Token, 'kind' | 'method' | 'name'> {
  const [method, name] = [meaningOf(METHOD_WORDS, word), meaningOf(AMOUNT_WORDS, word)];
  if (name) return { kind: name === 'total' || name === 'tip' ? name : 'cost', name };
  return { kind: method ? 'method' : 'closing', method };
}

/** The tokens after the text's last word that has nothing to do with money. */
export function moneyTokensAtEnd(text: string, money: MoneyFormat): Token[] {
  let tokens: Token[] = [];
  for (const match of text.matchAll(tokenPattern(money))) {
    const [whole, word, colon, signBefore, digits, signAfter, filler] = match;
    const place = { text: word ?? whole, at: match.index };
    const hasSign = Boolean(signBefore ?? signAfter);
    const mayBeAmount =
      digits && (hasSign || !LONG_NUMBER.test(digits) || tokens[tokens.length - 1]?.kind === 'total');
    const reading = mayBeAmount ? money.readAmount(digits) : undefined;
    if (word) tokens.push({ ...place, ...wordToken(word), hasColon: colon !== undefined });
    else if (reading?.ok) tokens.push({ ...place, kind: 'amount', cents: reading.value ?? 0, hasSign });
    else if (!filler) tokens = [];
  }
  return tokens;
}
