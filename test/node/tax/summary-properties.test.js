import fc from 'fast-check';
import { calculateSummary, summariseTotals } from '../../../src/lib/tax/summary';
import {
  periodRecordsArbitrary,
  summaryOptionsArbitrary,
  transactionArbitrary,
} from './arbitraries';

function assertForAllPeriods(assertProperty) {
  fc.assert(
    fc.property(
      periodRecordsArbitrary,
      summaryOptionsArbitrary,
      transactionArbitrary,
      assertProperty,
    ),
    { seed: 1 },
  );
}

function addTransactions(records, ...transactions) {
  return { ...records, transactions: [...records.transactions, ...transactions] };
}

test('line order changes nothing', () => {
  assertForAllPeriods((records, options) => {
    const { period, ...lines } = records;
    const reversedLines = Object.fromEntries(
      Object.entries(lines).map(([lineType, items]) => [lineType, [...items].reverse()]),
    );

    expect(calculateSummary({ period, ...reversedLines }, options)).toEqual(
      calculateSummary(records, options),
    );
  });
});

test('every label is a non-negative integer', () => {
  assertForAllPeriods((records, options) => {
    const amounts = Object.values(calculateSummary(records, options).labels);

    expect(amounts.filter(cents => cents < 0 || !Number.isSafeInteger(cents))).toEqual([]);
  });
});

test('every label to lodge is whole dollars', () => {
  assertForAllPeriods((records, options) => {
    const amounts = Object.values(calculateSummary(records, options).labelsToLodge);

    expect(amounts.filter(cents => cents % 100 !== 0)).toEqual([]);
  });
});

test('the net amount equals 8A minus 8B', () => {
  assertForAllPeriods((records, options) => {
    const { labels, netCents } = calculateSummary(records, options);

    expect(netCents).toBe(labels['8A'] - labels['8B']);
  });
});

test('an excluded line changes nothing', () => {
  assertForAllPeriods((records, options, transaction) => {
    const extendedRecords = addTransactions(records, { ...transaction, gstStatus: 'excluded' });

    expect(calculateSummary(extendedRecords, options)).toEqual(calculateSummary(records, options));
  });
});

test('a line plus its same-period refund changes no label', () => {
  assertForAllPeriods((records, options, transaction) => {
    const extendedRecords = addTransactions(
      records,
      { ...transaction, refundType: null },
      { ...transaction, refundType: 'samePeriod' },
    );

    expect(calculateSummary(extendedRecords, options).labels).toEqual(
      calculateSummary(records, options).labels,
    );
  });
});

test('stored line totals stay valid when the withholding cycle changes', () => {
  assertForAllPeriods((records, options) => {
    const storedTotals = JSON.parse(JSON.stringify(records.period.lineTotals));
    const withholdingCycle =
      records.period.withholdingCycle === 'monthly' ? 'quarterly' : 'monthly';
    const period = { ...records.period, withholdingCycle };

    expect(summariseTotals(period, storedTotals, options)).toEqual(
      calculateSummary({ ...records, period }, options),
    );
  });
});
