import { screen } from '@testing-library/react-native';
import { buildManualEntry } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import { pressButton, pressTab, toggleSwitch } from '../../support/user-actions';
import { HAULAGE, JOINERY, renderSettings, renderSettingsRow } from './settings-setup';

test('stores the rounding switch', async () => {
  const { readStoredRecords } = await renderSettings();

  await toggleSwitch('Round to whole dollars');

  expect((await readStoredRecords()).settings.roundSummary).toBe(false);
});

test('moves the rounding switch back when the write fails', async () => {
  const { services } = await renderSettings();
  services.keyValueStore.failNextWrite();

  await toggleSwitch('Round to whole dollars');

  expect(screen.getByRole('switch', { name: 'Round to whole dollars' })).toBeChecked();
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('offers no export of damaged records when there are none', async () => {
  await renderSettings({ businesses: [JOINERY] });

  expect(screen.queryByText('Export damaged records')).toBeNull();
});

describe('Delete all data', () => {
  const openDialog = () => renderSettingsRow('Delete all data', { businesses: [JOINERY, HAULAGE] });

  test('names what it will delete', async () => {
    await openDialog();

    expect(screen.getByText(/deletes 2 businesses \(2 periods, 3 entries\)/)).toBeOnTheScreen();
  });

  test('deletes nothing after Cancel', async () => {
    const { readStoredRecords } = await openDialog();

    await pressButton('Cancel');

    expect((await readStoredRecords()).businesses).toHaveLength(2);
  });

  test('ends on an empty Home', async () => {
    const { readStoredRecords } = await openDialog();

    await pressButton('Delete everything');

    expect(screen.getByText('No businesses yet')).toBeOnTheScreen();
    expect(await readStoredRecords()).toMatchObject({ businesses: [], periods: [] });
  });

  test('deletes cached exports', async () => {
    const { services } = await openDialog();

    await pressButton('Delete everything');

    expect(services.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  test('shows an error when the write fails', async () => {
    const { services } = await openDialog();
    services.keyValueStore.failNextWrite();

    await pressButton('Delete everything');

    expect(screen.getByText(/Your records are still here/)).toBeOnTheScreen();
  });

  test('keeps the records when the write fails', async () => {
    const { services, readStoredRecords } = await openDialog();
    services.keyValueStore.failNextWrite();

    await pressButton('Delete everything');

    expect((await readStoredRecords()).businesses).toHaveLength(2);
  });

  test('removes a pending Undo', async () => {
    await renderWorkspace({
      period: { manualEntries: [buildManualEntry({ label: '1A', description: 'Pergola' })] },
    });
    await pressButton(/Pergola/);
    await pressButton('Delete manual entry');
    await pressButton('Back');
    await pressButton('Back');
    await pressTab('Settings');
    expect(screen.getByText('Undo')).toBeOnTheScreen();

    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(screen.queryByText('Undo')).toBeNull();
  });
});

describe('Help', () => {
  test('opens the explanation of a label', async () => {
    await renderSettingsRow('Help');
    await pressTab('Labels');

    await pressButton(/^GST on purchases \(1B\)/);

    expect(screen.getByText(/keep a tax invoice for anything over \$82\.50/)).toBeOnTheScreen();
  });

  test('says that Medicare levy adjustments and offsets are not covered', async () => {
    await renderSettingsRow('Help');

    await pressTab('Not covered');

    expect(screen.getByText('Medicare levy adjustments and tax offsets')).toBeOnTheScreen();
  });
});
