import { lightColors as colors } from '../../theme/colors';

/**
 * Sizes of a supporting table in CSS pixels. They suit the smaller of the two printable areas:
 * about 640 by 945 in WebKit, and 680 by 1,010 in Chromium. `flexibleWidth` excludes the date.
 */
export const LINE_TABLE_METRICS = {
  bodyHeight: 830,
  flexibleWidth: 565,
  amountWidth: 78,
  lineHeight: 13,
  rowPadding: 7,
  characterWidth: 4.5,
};

const FONT_FAMILY = '-apple-system, Roboto, Helvetica, Arial, sans-serif';
const { amountWidth, lineHeight, rowPadding } = LINE_TABLE_METRICS;

// No text depends on a background colour, because a print engine may omit backgrounds.
export const PDF_STYLES = `
  @page {
    size: A4;
    margin: 42pt;
    @bottom-right {
      color: ${colors.secondaryText};
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 9px ${FONT_FAMILY};
    }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    color: ${colors.text};
    font: 11.5px/16px ${FONT_FAMILY};
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  header { border-bottom: 2px solid ${colors.primary}; padding-bottom: 8px; }
  header p { color: ${colors.primary}; font-size: 13px; font-weight: 600; }
  h1 { font-size: 22px; line-height: 28px; margin-top: 2px; overflow-wrap: anywhere; }
  h2 { font-size: 15px; line-height: 20px; overflow-wrap: anywhere; }
  h3, dt {
    color: ${colors.secondaryText};
    font-size: 9.5px;
    font-weight: 600;
    letter-spacing: 0.5px;
    text-transform: uppercase;
  }
  h3 { color: ${colors.primary}; padding-bottom: 2px; }
  section { break-inside: avoid; padding-top: 12px; }
  table { border-collapse: collapse; width: 100%; }
  tr { break-inside: avoid; }
  td, th { border-top: 1px solid ${colors.divider}; padding: 4px 0; text-align: left; vertical-align: top; }
  small { color: ${colors.secondaryText}; font-size: 0.9em; font-weight: 400; margin-left: 4px; }
  mark { background: none; color: ${colors.warning}; font-size: 0.9em; font-weight: 700; }
  dl { display: flex; flex-wrap: wrap; gap: 6px 20px; justify-content: space-between; margin-top: 10px; }
  dd { font-weight: 600; }
  footer { break-inside: avoid; color: ${colors.secondaryText}; font-size: 10px; line-height: 14px; padding-top: 16px; }

  .totals { background: ${colors.primaryContainer}; border-radius: 8px; padding: 12px 16px; }
  .totals dd { font-size: 18px; line-height: 24px; }
  .totals div:last-child dd { color: ${colors.primary}; font-weight: 700; }
  .warnings {
    background: ${colors.warningContainer};
    border-radius: 8px;
    color: ${colors.warning};
    font-weight: 600;
    margin-top: 8px;
    padding: 7px 16px;
  }
  .amount { font-variant-numeric: tabular-nums; padding-left: 8px; text-align: right; }
  td.amount, .date { white-space: nowrap; }
  .code { color: ${colors.primary}; font-weight: 700; width: 36px; }
  .label .amount { font-weight: 700; }
  .sub-row { color: ${colors.secondaryText}; }

  .lines { break-before: page; font-size: 10px; line-height: ${lineHeight}px; }
  .lines td, .lines th { padding-bottom: ${(rowPadding - 1) / 2}px; padding-top: ${(rowPadding - 1) / 2}px; }
  .lines th { border-bottom: 1px solid ${colors.outline}; border-top: 0; font-size: 9px; line-height: 11px; vertical-align: bottom; }
  .lines .date { width: 68px; }
  .lines .text { overflow-wrap: anywhere; }
  .lines .amount { white-space: nowrap; width: ${amountWidth}px; }
  .lines .total td { border-top-color: ${colors.outline}; font-weight: 700; }
`;
