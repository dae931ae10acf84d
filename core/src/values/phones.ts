/** What a phone dials for a number as people write it. */
export function dialled(phone: string): { number: string; extension: string } {
  const [number = '', extension = ''] = phone.replace(/^[^+\d]*/, '').split(/(?:ext|x|#|,)\D*/i);
  return {
    number: number.replace(/[/a-z].*/i, '').replace(/(?!^\+)\D/g, ''),
    extension: /^\d{1,6}\)?$/.test(extension) ? extension.replace(')', '') : '',
  };
}

/** The same however the number is punctuated, and with or without its country's code. */
export function phoneKey(phone: string): string {
  return dialled(phone).number.replace('+', '').slice(-10);
}
