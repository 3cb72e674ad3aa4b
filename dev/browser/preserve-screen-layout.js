const COVERED_SCREEN_RULE = `[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}`;

/**
 * Keeps a covered screen laid out, as a phone does. In a browser the stack gives it `display: none`,
 * so FlashList measures each row as 0 high and renders every row of the list.
 */
export function preserveScreenLayout() {
  const styleElement = document.createElement('style');
  styleElement.textContent = COVERED_SCREEN_RULE;
  document.head.append(styleElement);
}
