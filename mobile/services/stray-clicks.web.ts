const DRAG_DISTANCE = 24;

/**
 * Drops two clicks that nobody meant: the one that ends a mouse's swipe, and the second half of a
 * double tap, which a browser sends to whatever the first half brought up.
 */
export function ignoreStrayClicks(): void {
  let mouseDownAtX: number | undefined;
  let last: { control: Element | null; x: number; y: number } | undefined;

  function isStray({ detail: clicks, clientX }: MouseEvent): boolean {
    // Keyboards and screen readers click with a count of zero.
    if (clicks === 0) return false;
    if (clicks === 1) return Math.abs(clientX - (mouseDownAtX ?? clientX)) > DRAG_DISTANCE;
    return last?.control?.contains(document.elementFromPoint(last.x, last.y)) === false;
  }

  function onClick(event: MouseEvent): void {
    if (isStray(event)) {
      event.preventDefault();
      event.stopPropagation();
    } else {
      last = { control: (event.target as Element).closest('[tabindex]'), x: event.clientX, y: event.clientY };
    }
    mouseDownAtX = undefined;
  }

  function onPointerDown({ pointerType, clientX }: PointerEvent): void {
    mouseDownAtX = pointerType === 'mouse' ? clientX : undefined;
  }

  addEventListener('pointerdown', onPointerDown, { capture: true });
  addEventListener('click', onClick, { capture: true });
}
