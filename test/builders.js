// Builders return complete stored records in October to December 2026. Derived fields are
// calculated from the other fields unless `overrides` sets them.
import rateTable from '../src/data/rate-table.json';
import { deriveLine } from '../src/lib/tax/derive-line';
import { NO_INSTALMENT } from '../src/lib/tax/instalments';
import { sumLines } from '../src/lib/tax/line-totals';

let lineCount = 0;

function buildLine(lineType, defaults, overrides) {
  lineCount += 1;
  const line = { id: `line-${lineCount}`, periodId: 'period-1', date: '2026-11-16', ...defaults };
  return { ...deriveLine(lineType, { ...line, ...overrides }, rateTable), ...overrides };
}

export function buildBusiness(overrides) {
  return {
    id: 'business-1',
    name: 'Wattle Lane Joinery',
    abn: null,
    gstBasis: 'cash',
    cycle: 'quarterly',
    withholdingCycle: 'quarterly',
    createdAt: Date.UTC(2026, 9, 1),
    ...overrides,
  };
}

export function buildPeriod(overrides) {
  const period = {
    id: 'period-1',
    businessId: 'business-1',
    startDate: '2026-10-01',
    endDate: '2026-12-31',
    status: 'draft',
    finalisedAt: null,
    gstBasis: 'cash',
    withholdingCycle: 'quarterly',
    ...NO_INSTALMENT,
    hasDamagedRecords: false,
    dismissedFindingIds: [],
    copiedLabels: {},
  };
  return { ...period, lineTotals: sumLines({ period }), ...overrides };
}

const TAXABLE_AMOUNT = { amount: 110_00, includesGst: true, gstStatus: 'taxable' };

export function buildSale(overrides) {
  const defaults = { kind: 'sale', description: 'Kitchen shelves', ...TAXABLE_AMOUNT };
  return buildLine('transactions', defaults, overrides);
}

export function buildPurchase(overrides) {
  const defaults = { kind: 'purchase', description: 'Hardwood boards', ...TAXABLE_AMOUNT };
  return buildLine('transactions', defaults, overrides);
}

export function buildPayRun(overrides) {
  const defaults = {
    employeeLabel: 'Cabinetmaker',
    frequency: 'weekly',
    gross: 1450_00,
    taxFreeThreshold: true,
  };
  return buildLine('payRuns', defaults, overrides);
}

export function buildFuelEntry(overrides) {
  const defaults = { category: 'offRoad', fuelType: 'diesel', litres: 100 };
  return buildLine('fuelEntries', defaults, overrides);
}

export function buildManualEntry(overrides) {
  const defaults = { label: '1A', amount: 100_00, description: 'Correction' };
  return buildLine('manualEntries', defaults, overrides);
}

/** `period` may be partial. Its `lineTotals` are recalculated from the lines. */
export function buildPeriodRecords({ period, ...lines } = {}) {
  const records = {
    period: buildPeriod(period),
    transactions: [],
    payRuns: [],
    fuelEntries: [],
    manualEntries: [],
    ...lines,
  };
  return { ...records, period: { ...records.period, lineTotals: sumLines(records) } };
}
