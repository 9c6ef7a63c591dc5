/** Runs in the page. Lists text that leaves its parent, and controls under 44 pt. */
export function listLayoutFaults(): string[] {
  const faults: string[] = [];
  for (const text of Array.from(document.querySelectorAll('[dir="auto"]'))) {
    const bounds = text.getBoundingClientRect();
    const isScrollable = text.closest('[role="tablist"]') !== null;
    const rightLimit = Math.min(
      text.parentElement?.getBoundingClientRect().right ?? 0,
      isScrollable ? Infinity : window.innerWidth,
    );
    if (bounds.width > 0 && bounds.right > rightLimit + 1) {
      faults.push(`Text "${text.textContent}" overflows by ${bounds.right - rightLimit} pt`);
    }
  }
  const controlSelector = '[role="button"], [role="tab"], [role="radio"], [role="slider"]';
  for (const control of Array.from(document.querySelectorAll(controlSelector))) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && Math.round(Math.min(width, height)) < 44) {
      faults.push(`Control "${control.ariaLabel}" is ${width} by ${height} pt`);
    }
  }
  return faults;
}

/** Runs in the page. Returns how much taller the visible scroll view's content is than the view. */
export function measureHiddenHeight(): number {
  const scrollViews = Array.from(document.querySelectorAll('div')).filter(
    element => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map(element => element.scrollHeight - element.clientHeight));
}
