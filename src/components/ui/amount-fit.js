import { MAX_FONT_SCALE } from '../../theme/tokens';

/** The mean width of a bold digit or separator, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

/** Returns the font size and text scale limit at which `text` fits `maxWidth` points on one line. */
export function fitAmountFont(text, preferredFontSize, maxWidth) {
  const maxFontSize = maxWidth / (Math.max(text.length, 1) * CHARACTER_WIDTH_RATIO);
  const fontSize = Math.min(preferredFontSize, Math.floor(maxFontSize));
  return { fontSize, maxFontSizeMultiplier: Math.min(MAX_FONT_SCALE, maxFontSize / fontSize) };
}
