import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildSale } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import { enterText, pressButton } from '../../support/user-actions';

const SEARCH_LABEL = 'Description, category or amount';

function pressAndroidBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('Android’s Back', () => {
  beforeEach(() =>
    renderWorkspace({ period: { transactions: [buildSale({ description: 'Bookshelf' })] } }),
  );

  test('closes the transaction search before it leaves the period', async () => {
    await pressButton('Search');

    await pressAndroidBack();

    expect(screen.queryByLabelText(SEARCH_LABEL)).toBeNull();
    expect(screen.getByText('Bookshelf')).toBeOnTheScreen();
  });

  test('closes a sheet before the search below it', async () => {
    await pressButton('Search');
    await pressButton('Period options');

    await pressAndroidBack();

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
    expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
  });

  test('asks before it discards edits', async () => {
    await pressButton(/Bookshelf/);
    await enterText('Description', 'Desk');

    await pressAndroidBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps edits when it closes the discard prompt', async () => {
    await pressButton(/Bookshelf/);
    await enterText('Description', 'Desk');
    await pressAndroidBack();

    await pressAndroidBack();

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Desk');
  });
});
