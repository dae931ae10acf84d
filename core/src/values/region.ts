/** Whether the region writes 8/1 for January 8. */
export function isDayFirst(locale: string): boolean {
  // Some systems report a tag that Intl rejects, such as "en-US@posix".
  const format = new Intl.DateTimeFormat(locale.replace(/@.*/, ''), { day: 'numeric', month: 'numeric' });
  return /22.*11/.test(format.format(new Date(2001, 10, 22)));
}
