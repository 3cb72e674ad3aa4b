// The rules that every stored record obeys. Saving, undoing and restoring all check them here.
import { AppError } from '../lib/app-error';
import { formatNumber } from '../lib/decimal';
import {
  areRangesOverlapping,
  formatPeriodName,
  getRangeCycle,
  getRangeForDate,
} from '../lib/period-dates';
import { findInvalidField } from '../lib/schemas/line-fields';

const MAX_LINE_COUNT = 20_000;

const INVALID_RECORD_MESSAGE = 'Some of these details aren’t valid, so nothing was saved.';
const LINE_TYPE_NAMES = {
  transactions: 'sales and purchases',
  payRuns: 'pay runs',
  fuelEntries: 'fuel entries',
  manualEntries: 'manual entries',
};

function findDuplicate(values) {
  const seenValues = new Set();
  return values.find(value => {
    const isDuplicate = seenValues.has(value);
    seenValues.add(value);
    return isDuplicate;
  });
}

/** Returns `record` with the defaults of `schema` filled and unknown fields removed. */
export function parseRecord(schema, record) {
  const { data, error } = schema.safeParse(record);
  if (error) {
    const [{ path, message }] = error.issues;
    throw new AppError('invalidRecord', `${path.join('.')}: ${message}`, INVALID_RECORD_MESSAGE);
  }
  return data;
}

export function assertValidLine(lineType, line) {
  const fieldName = findInvalidField(lineType, line);
  if (fieldName !== null) {
    const message = `${lineType}.${fieldName} is invalid, received ${line[fieldName]}`;
    throw new AppError('invalidRecord', message, INVALID_RECORD_MESSAGE);
  }
}

export function assertUniqueValues(valueName, values) {
  const duplicate = findDuplicate(values);
  if (duplicate !== undefined) {
    const message = `${valueName} must be unique, received ${duplicate} twice`;
    throw new AppError('invalidRecord', message, INVALID_RECORD_MESSAGE);
  }
}

export function assertDraftPeriod(period) {
  if (period.status !== 'draft') {
    throw new AppError(
      'periodFinalised',
      `period ${period.id} is finalised`,
      `${formatPeriodName(period)} is finalised. Reopen it to make changes.`,
    );
  }
}

/** Returns another period of the same business that overlaps `period`, or undefined. */
export function findOverlappingPeriod(period, periods) {
  return periods.find(
    other =>
      other.businessId === period.businessId &&
      other.id !== period.id &&
      areRangesOverlapping(other, period),
  );
}

export function assertPeriodRange(period, periods) {
  const { startDate, endDate } = getRangeForDate(period.startDate, getRangeCycle(period));
  if (period.startDate !== startDate || period.endDate !== endDate) {
    throw new AppError(
      'invalidPeriodRange',
      `period must be a whole month or quarter, received ${period.startDate} to ${period.endDate}`,
      'A period must be a whole month or a whole quarter.',
    );
  }
  const overlappingPeriod = findOverlappingPeriod(period, periods);
  if (overlappingPeriod) {
    throw new AppError(
      'periodOverlap',
      `${startDate} to ${endDate} overlaps period ${overlappingPeriod.id}`,
      `This business already has a period for ${formatPeriodName(overlappingPeriod)}.`,
    );
  }
}

/** `lines` is everything that one period would hold of `lineType`. */
export function assertLineCount(lineType, lines) {
  if (lines.length > MAX_LINE_COUNT) {
    throw new AppError(
      'tooManyLines',
      `a period holds at most ${MAX_LINE_COUNT} ${lineType}, received ${lines.length}`,
      `A period can hold up to ${formatNumber(MAX_LINE_COUNT)} ${LINE_TYPE_NAMES[lineType]}, and this would make ${formatNumber(lines.length)}. Nothing was saved.`,
    );
  }
}

export function assertUniqueImportKeys(lines) {
  const duplicateKey = findDuplicate(lines.map(line => line.importKey).filter(Boolean));
  if (duplicateKey !== undefined) {
    throw new AppError(
      'duplicateImport',
      `importKey must be unique in a period, received ${duplicateKey} twice`,
      'Some of these bank transactions are already in this period, so nothing was added.',
    );
  }
}
