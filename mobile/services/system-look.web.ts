export function tellSystem(appearance: 'system' | 'light' | 'dark', pageColor: string): void {
  const { style } = document.documentElement;
  style.colorScheme = appearance === 'system' ? '' : appearance;
  style.background = pageColor;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', pageColor);
}
