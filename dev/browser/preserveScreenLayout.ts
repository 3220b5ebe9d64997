const COVERED_SCREEN_RULE = `
  [aria-hidden='true'][style*='display: none'], [hidden][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`;

/**
 * Makes a covered screen keep its layout, as it does on a phone. In a browser React Navigation sets
 * `display: none`, so FlashList measures every row as 0 high and loses its scroll position.
 */
export function preserveScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
}
