/** On a phone, each screen and sheet avoids the keyboard itself. */
export function stayAboveKeyboard(): () => void {
  return () => undefined;
}
