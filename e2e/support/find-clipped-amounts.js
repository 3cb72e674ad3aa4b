/**
 * Returns a message for each dollar amount that is off the screen horizontally, clipped, or split
 * across lines. It runs in the page through `page.evaluate`, so it uses nothing from this module.
 */
export function findClippedAmounts() {
  const AMOUNT_PATTERN = /[−+]?\$\d(?:[\d,.]*\d)?/g;
  const CLIPPING_OVERFLOWS = ['hidden', 'clip'];
  const TOLERANCE = 1;

  function exceedsWidth(box, bounds) {
    return box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
  }

  /** Checks `element` and its ancestors, up to the first one that scrolls. */
  function isClipped(box, element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    const bounds = element.getBoundingClientRect();
    // The bottom quarter of a line is for descenders, which digits lack.
    const exceedsHeight = box.bottom - box.height / 4 > bounds.bottom;
    if (
      (CLIPPING_OVERFLOWS.includes(overflowX) && exceedsWidth(box, bounds)) ||
      (CLIPPING_OVERFLOWS.includes(overflowY) && exceedsHeight)
    ) {
      return true;
    }
    const isScrollable = /auto|scroll/.test(overflowX + overflowY);
    return !isScrollable && element !== document.body && isClipped(box, element.parentElement);
  }

  function listProblems(textNode, match) {
    const range = document.createRange();
    range.setStart(textNode, match.index);
    range.setEnd(textNode, match.index + match[0].length);
    const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
    if (lineTops.size > 1) {
      return [`${match[0]} is split across lines in "${textNode.data}"`];
    }
    return isClipped(range.getBoundingClientRect(), textNode.parentElement)
      ? [`${match[0]} is clipped or off the screen in "${textNode.data}"`]
      : [];
  }

  const visibleElements = [...document.body.querySelectorAll('*')].filter(element =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }),
  );
  const textProblems = visibleElements
    .flatMap(element => [...element.childNodes])
    .filter(node => node.nodeType === Node.TEXT_NODE)
    .flatMap(node =>
      [...node.data.matchAll(AMOUNT_PATTERN)].flatMap(match => listProblems(node, match)),
    );
  const inputProblems = visibleElements
    .filter(element => element.inputMode === 'decimal')
    .filter(input => input.scrollWidth > input.clientWidth + TOLERANCE)
    .map(input => `${input.value} is wider than its input`);
  return [...new Set([...textProblems, ...inputProblems])];
}
