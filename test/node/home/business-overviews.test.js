import rateTable from '../../../src/data/rate-table.json';
import { describeBusinessCard } from '../../../src/lib/home/business-card-text';
import { createOverviewSelector, searchOverviews } from '../../../src/lib/home/business-overviews';
import { buildBusiness, buildPeriod } from '../../builders';

const CALENDAR = { today: '2027-01-08', rateTable };
const BUSINESSES = [
  buildBusiness({ id: 'finalised', name: 'Acacia Studio', abn: '51824753556' }),
  buildBusiness({ id: 'unstarted', name: 'Bob’s Corner Cafe' }),
  buildBusiness({ id: 'draft', name: 'Coolabah Joinery' }),
  buildBusiness({ id: 'monthly', name: 'Dingo Haulage', cycle: 'monthly' }),
];
const PERIODS = [
  buildPeriod({ id: 'period-1', businessId: 'finalised', status: 'finalised' }),
  buildPeriod({ id: 'period-2', businessId: 'draft' }),
];

function listIds(overviews) {
  return overviews.map(overview => overview.id);
}

function listStatusTexts(periods) {
  const [overview] = createOverviewSelector(CALENDAR)([buildBusiness()], periods);
  return describeBusinessCard(overview, CALENDAR).statusLines.map(line => line.text);
}

test('orders businesses by urgency', () => {
  const overviews = createOverviewSelector(CALENDAR)(BUSINESSES, PERIODS);

  expect(listIds(overviews)).toEqual(['monthly', 'draft', 'unstarted', 'finalised']);
});

test.each([
  ['2026-11-11', 'draft'],
  ['2026-11-12', 'monthly'],
])('on %s, with a draft due on 28 October, lists the %s business first', (today, expectedId) => {
  const period = buildPeriod({
    businessId: 'draft',
    startDate: '2026-07-01',
    endDate: '2026-09-30',
  });

  const [overview] = createOverviewSelector({ today, rateTable })(BUSINESSES, [period]);

  expect(overview.id).toBe(expectedId);
});

test('rebuilds only the overview whose period changed', () => {
  const selectOverviews = createOverviewSelector(CALENDAR);
  const previousOverviews = selectOverviews(BUSINESSES, PERIODS);

  const overviews = selectOverviews(BUSINESSES, [PERIODS[0], { ...PERIODS[1] }]);

  const rebuiltOverviews = overviews.filter(overview => !previousOverviews.includes(overview));
  expect(listIds(rebuiltOverviews)).toEqual(['draft']);
});

test.each([
  ['  JOINERY ', ['draft']],
  ["cafe bob's", ['unstarted']],
  ['bobs', ['unstarted']],
  ['824 753', ['finalised']],
  ['ABN 51 824 753 556', ['finalised']],
  ['bakery', []],
  ['.', []],
])('searches for "%s"', (query, expectedIds) => {
  const overviews = createOverviewSelector(CALENDAR)(BUSINESSES, PERIODS);

  expect(listIds(searchOverviews(overviews, query))).toEqual(expectedIds);
});

test('lists an unstarted quarter under the latest period', () => {
  const period = buildPeriod({ startDate: '2026-07-01', endDate: '2026-09-30' });

  expect(listStatusTexts([period])).toEqual([
    'Jul–Sep 2026 · due date was 28 Oct 2026',
    'Oct–Dec 2026 · due 2 Mar',
  ]);
});

test('lists an old draft under the latest period', () => {
  const oldDraft = buildPeriod({ id: 'old', startDate: '2024-01-01', endDate: '2024-03-31' });

  expect(listStatusTexts([oldDraft, buildPeriod()])).toEqual([
    'Oct–Dec 2026 · due 2 Mar',
    'Jan–Mar 2024',
  ]);
});

test('keeps the due date of a finalised quarter after the next one is started', () => {
  const currentDraft = buildPeriod({
    id: 'current',
    startDate: '2027-01-01',
    endDate: '2027-03-31',
  });

  expect(listStatusTexts([buildPeriod({ status: 'finalised' }), currentDraft])).toEqual([
    'Jan–Mar 2027 · due 28 Apr',
    'Oct–Dec 2026 · due 2 Mar',
  ]);
});

test('omits a finalised quarter whose due date has passed', () => {
  const earlierPeriod = buildPeriod({
    id: 'earlier',
    startDate: '2026-07-01',
    endDate: '2026-09-30',
    status: 'finalised',
  });

  expect(listStatusTexts([earlierPeriod, buildPeriod()])).toEqual(['Oct–Dec 2026 · due 2 Mar']);
});
