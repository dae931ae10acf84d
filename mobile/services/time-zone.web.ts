/** A browser's dates follow the system by themselves. */
export function followTimeZone(): () => void {
  return () => undefined;
}
