/** Props for a control that isn't a button: on the web only buttons answer the space bar by themselves. */
export function onSpaceBar(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
