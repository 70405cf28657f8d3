function isOverLockedScroller(element: Element | null): boolean {
  if (!element) return false;
  return (
    getComputedStyle(element).touchAction === 'none' || isOverLockedScroller(element.parentElement)
  );
}

/** On a phone, a list can stop scrolling in the middle of a touch. A browser decides at its start. */
export function keepTouchesFromScrolling() {
  document.addEventListener(
    'touchstart',
    ({ target }) => {
      if (!(target instanceof Element)) return;
      const grid = target.closest('[data-testid="grid"]');
      if (!grid) return;
      const touch = new AbortController();
      const options = { passive: false, signal: touch.signal };
      // On the target itself, which keeps getting the touch after the list has unmounted it.
      target.addEventListener(
        'touchmove',
        (move) => isOverLockedScroller(grid) && move.preventDefault(),
        options,
      );
      for (const end of ['touchend', 'touchcancel'])
        target.addEventListener(end, () => touch.abort(), options);
    },
    { passive: false },
  );
}
