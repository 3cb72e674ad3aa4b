import { listDraftPeriods, searchDraftPeriods } from '../../../src/lib/calculator/draft-periods';
import { buildBusiness, buildPeriod } from '../../builders';

const drafts = listDraftPeriods(
  [buildBusiness(), buildBusiness({ id: 'business-2', name: 'acacia Cafe' })],
  [
    buildPeriod({ id: 'joinery-september', startDate: '2026-07-01', endDate: '2026-09-30' }),
    buildPeriod({ id: 'joinery-december' }),
    buildPeriod({ id: 'cafe-december', businessId: 'business-2' }),
  ],
);

test('orders drafts by business name and then newest first', () => {
  expect(drafts.map(draft => draft.periodId)).toEqual([
    'cafe-december',
    'joinery-december',
    'joinery-september',
  ]);
});

test('omits finalised periods', () => {
  expect(listDraftPeriods([buildBusiness()], [buildPeriod({ status: 'finalised' })])).toEqual([]);
});

test('searches business and period names with words in any order', () => {
  expect(searchDraftPeriods(drafts, 'sep WATTLE')).toMatchObject([
    { periodId: 'joinery-september' },
  ]);
});
