// react-native-web ignores the system font scale. This module applies one as a phone would.
import { Dimensions } from 'react-native';

// react-native-web sets dir="auto" on Text and TextInput, and renders nested Text as a span.
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, select';
const SCALED_ATTRIBUTE = 'data-font-scaled';
const SCALED_TEXT_RULE = `[${SCALED_ATTRIBUTE}] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

/** Reads props from React's fiber, because the scaling props do not reach the DOM. */
function getTextProps(element) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
  let fiber = element[fiberKey];
  // Text and TextInput are forwardRef components, whose type has a `render` function.
  while (fiber && !fiber.type?.render) {
    fiber = fiber.return;
  }
  const parentText = element.parentElement.closest(TEXT_SELECTOR);
  const inheritedProps = parentText ? getTextProps(parentText) : {};
  const {
    allowFontScaling = inheritedProps.allowFontScaling,
    maxFontSizeMultiplier = inheritedProps.maxFontSizeMultiplier,
  } = fiber?.memoizedProps ?? {};
  return { allowFontScaling, maxFontSizeMultiplier };
}

function getMultiplier(element, fontScale) {
  const { allowFontScaling = true, maxFontSizeMultiplier } = getTextProps(element);
  return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
}

function scaleLength(cssLength, multiplier) {
  return cssLength === 'normal' ? cssLength : `${parseFloat(cssLength) * multiplier}px`;
}

function scaleAllText(fontScale) {
  const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
  elements.forEach(element => element.removeAttribute(SCALED_ATTRIBUTE));
  // All sizes are read before any is written, so that nested text is not scaled twice.
  const baseSizes = elements.map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of baseSizes) {
    const multiplier = getMultiplier(element, fontScale);
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize, multiplier));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight, multiplier));
    element.setAttribute(SCALED_ATTRIBUTE, '');
  }
}

/** Scales all text, and makes `useWindowDimensions` report `fontScale`. Call it before rendering. */
export function emulateFontScale(fontScale) {
  const setWindowFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  const styleElement = document.createElement('style');
  styleElement.textContent = SCALED_TEXT_RULE;
  document.head.append(styleElement);

  const observer = new MutationObserver(() => {
    scaleAllText(fontScale);
    // Discards the mutations that scaleAllText made.
    observer.takeRecords();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
