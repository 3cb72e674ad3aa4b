import { listGstColumns } from '../../../src/lib/compare/gst-chart';
import { shiftRange } from '../../../src/lib/period-dates';
import { buildPeriod, buildPeriodRecords, buildPurchase, buildSale } from '../../builders';
import { DECEMBER } from '../../fixtures/period-ranges';

function listFractions(transactions) {
  const [{ collected, paid }] = listGstColumns([buildPeriodRecords({ transactions }).period]);
  return [collected.fraction, paid.fraction];
}

test('scales a refund period to its GST paid', () => {
  expect(listFractions([buildSale(), buildPurchase({ amount: 440_00 })])).toEqual([0.25, 1]);
});

test('gives a nil period no bars', () => {
  expect(listFractions([])).toEqual([0, 0]);
});

test('keeps a small amount visible beside the maximum amount', () => {
  expect(listFractions([buildSale({ amount: 999_999_999_99 }), buildPurchase()])).toEqual([
    1, 0.03,
  ]);
});

test('charts the latest 24 periods, earliest first', () => {
  const periods = Array.from({ length: 30 }, (_, index) =>
    buildPeriod(shiftRange(DECEMBER, -index)),
  );

  const names = listGstColumns(periods).map(column => column.name);

  expect([names[0], names.at(-1)]).toEqual(['January 2025', 'December 2026']);
});
