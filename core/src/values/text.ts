const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
// Unicode doesn't split these into a letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text as search sees it: no case, accents, apostrophes or doubled spaces, and plain quotes and dashes. */
export function fold(text: string): string {
  const lower = text.toLowerCase().replace(/['‘’]| (?= )/g, '');
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(/[“”„«»]/g, '"')
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Equal for two spellings of one name, such as "fuel " and "Fuel". */
export function nameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').normalize('NFC').toLowerCase();
}

/** Orders ids and ISO dates; people's words need a collator instead. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 job", "2,000 jobs". */
export function counted(
  count: number,
  one: string,
  many: string = one.replace(/([^aeiou])y$/, '$1ie') + 's',
): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** A test of folded text: it holds every word of the query, in any order. */
export function wordMatcher(query: string): (folded: string) => boolean {
  const words = fold(query)
    .split(/[\s,.]+/)
    .filter(Boolean);
  return (folded) => {
    for (const word of words) if (!folded.includes(word)) return false;
    return true;
  };
}
