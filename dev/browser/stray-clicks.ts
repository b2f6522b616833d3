/** Clicks have no touch data, so this does for a mouse what the app's `detectStrayTap` does on a phone. */
export function ignoreStrayClicks(): void {
  let lastControl: Element | null = null;
  document.addEventListener(
    'click',
    (event) => {
      const control = (event.target as Element).closest('[role]');
      const isRepeatClick = event.detail > 1;
      if (isRepeatClick && control !== lastControl) event.stopPropagation();
      else lastControl = control;
    },
    { capture: true },
  );
}
