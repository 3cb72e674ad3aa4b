import { ListRow } from '../../../src/components/ui/ListRow';
import { buildFuelEntry, buildPayRun, buildSale } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import { enterText, pressButton } from '../../support/user-actions';

// Lists draw their rows with ListRow, so its calls are the row renders of every mounted screen.
jest.mock('../../../src/components/ui/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('../../../src/components/ui/ListRow').ListRow),
}));

const PERIOD = {
  transactions: [buildSale({ description: 'Staircase' }), buildSale({ description: 'Wardrobe' })],
  payRuns: [buildPayRun()],
  fuelEntries: [buildFuelEntry()],
};

function listRenderedTitles() {
  return ListRow.mock.calls.map(([props]) => props.title);
}

test.each([
  ['Amount received', 'GST'],
  ['Description', 'GST'],
  ['Employee', 'Wages'],
  ['Litres', 'Fuel'],
])('a keystroke in the %s field re-renders no list row', async (fieldLabel, tab) => {
  await renderWorkspace({ period: PERIOD, tab });
  await pressButton('Add');
  ListRow.mockClear();

  await enterText(fieldLabel, '7');

  expect(listRenderedTitles()).toEqual([]);
});

test('saving a line re-renders its row and not the other lines’ rows', async () => {
  await renderWorkspace({ period: PERIOD });
  await pressButton(/Staircase/);
  await enterText('Amount received', '7');
  ListRow.mockClear();

  await pressButton('Save');

  expect(listRenderedTitles()).toContain('Staircase');
  expect(listRenderedTitles()).not.toContain('Wardrobe');
});
