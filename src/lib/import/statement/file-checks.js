import { AppError } from '../../app-error';
import { formatNumber } from '../../decimal';

const MAX_FILE_MEGABYTES = 10;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_ROW_COUNT = 20_000;
const MAX_LINE_LENGTH = 10_000;
const SIGNATURE_LENGTH = 1024;

const EXPORT_ADVICE = 'In your bank’s app or website, export the transactions as CSV.';
const SAVE_ADVICE = 'Open it in your spreadsheet app and save it as “CSV UTF-8”.';
const SPLIT_ADVICE = 'Export a shorter date range, such as one month at a time.';

/* eslint-disable no-control-regex -- file signatures contain control characters */
const UNSUPPORTED_FORMATS = [
  {
    code: 'pdfFile',
    extension: /\.pdf$/i,
    signature: /^\s*%PDF-/,
    userMessage: `This file is a PDF, which can’t be imported. ${EXPORT_ADVICE}`,
  },
  {
    code: 'workbookFile',
    extension: /\.(xls[xmb]?|ods|numbers)$/i,
    signature: /^PK\x03\x04|^[^\n]{1,2}\x11[^\n]{1,3}\x1a/,
    userMessage: `This file is a workbook from Excel or a similar app. ${SAVE_ADVICE}`,
  },
  {
    code: 'accountingFile',
    extension: /\.(ofx|qfx|qif|qbo)$/i,
    signature: /^\s*(OFXHEADER|!Type:|!Account|!Option)|<\??OFX/i,
    userMessage: `This file is in OFX or QIF format. ${EXPORT_ADVICE}`,
  },
  {
    code: 'utf16File',
    signature: /^[^\0]{0,3}(\0[^\0]){4}/,
    userMessage: `This file is saved as UTF-16 (Unicode) text. ${SAVE_ADVICE}`,
  },
  {
    code: 'notCsvFile',
    extension: /\.(jpe?g|png|heic|docx?|zip|html?|json)$/i,
    signature: /\0[^\0]*\0|^\s*(<(!doctype|\?xml|html|table)|\{\s*")/i,
    userMessage: `This isn’t a CSV file. ${EXPORT_ADVICE}`,
  },
];
/* eslint-enable no-control-regex */

function checkFormat(isMatch) {
  const format = UNSUPPORTED_FORMATS.find(isMatch);
  if (format) {
    throw new AppError(format.code, `expected CSV, received ${format.code}`, format.userMessage);
  }
}

function checkSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes must be at most ${MAX_FILE_BYTES}, received ${sizeBytes}`,
      `This file is over ${MAX_FILE_MEGABYTES} MB. ${SPLIT_ADVICE}`,
    );
  }
}

/** Throws an AppError when a picked file can be refused without reading it. */
export function checkStatementFile({ name, sizeBytes }) {
  checkFormat(({ extension }) => extension?.test(name));
  checkSize(sizeBytes);
}

/** Throws an AppError when `text` is empty, too long or in another format than CSV. */
export function checkStatementText(text) {
  const prefix = text.slice(0, SIGNATURE_LENGTH);
  checkFormat(({ signature }) => signature.test(prefix));
  checkSize(text.length);
  if (!/[^\s,;|"]/.test(text)) {
    throw new AppError('emptyFile', 'text has no cells', `This file is empty. ${EXPORT_ADVICE}`);
  }
}

export function checkLineLengths(lines) {
  const index = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
  if (index >= 0) {
    throw new AppError(
      'lineTooLong',
      `line length must be at most ${MAX_LINE_LENGTH}, received ${lines[index].length}`,
      `Line ${index + 1} is far too long for a bank statement. ${EXPORT_ADVICE}`,
    );
  }
}

export function checkRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) {
    throw new AppError(
      'tooManyRows',
      `rowCount must be at most ${MAX_ROW_COUNT}, received at least ${rowCount}`,
      `This file has more than ${formatNumber(MAX_ROW_COUNT)} rows. ${SPLIT_ADVICE}`,
    );
  }
}
