import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/create-fake-services';
import { pressButton, pressRadio, pressTab } from '../../support/user-actions';
import { renderSettings, renderSettingsRow } from './settings-setup';

const WARNING_PATTERN = /has no fuel rates, tax tables or car limit for today/;

function createServicesAfterTable() {
  return createFakeServices({ now: new Date(2060, 0, 8).getTime() });
}

test('marks only the fuel period that contains today as current', async () => {
  await renderSettingsRow('Rates');

  expect(screen.getByLabelText(/current/)).toHaveAccessibleName(
    '3 Aug 2026 – 31 Jan 2027, current, Heavy vehicle 21.3c, Other uses 53.7c',
  );
});

test('shows the brackets of the chosen edition and scale', async () => {
  await renderSettingsRow('Rates');
  await pressTab('Withholding');

  await pressButton('Standard tax tables, 1 Jul 2024 – 30 Jun 2026');
  await pressRadio('No threshold');

  expect(
    screen.getByLabelText('$371 – $514, Multiply by 0.1890, Subtract −0.6702'),
  ).toBeOnTheScreen();
});

test('shows the car limit with the most GST that it allows', async () => {
  await renderSettingsRow('Rates');

  await pressTab('GST');

  expect(
    screen.getByLabelText('2026–27, current, Car limit $69,883, Most GST to claim $6,353'),
  ).toBeOnTheScreen();
});

test('Settings warns when today is outside the table', async () => {
  await renderSettings({ services: createServicesAfterTable() });

  expect(screen.getByText(WARNING_PATTERN)).toBeOnTheScreen();
});

test('Rates warns when today is outside the table', async () => {
  await renderSettingsRow('Rates', { services: createServicesAfterTable() });

  expect(screen.getByText(WARNING_PATTERN)).toBeOnTheScreen();
});

test('marks no rate as current when today is outside the table', async () => {
  await renderSettingsRow('Rates', { services: createServicesAfterTable() });

  expect(screen.queryByText('Current')).toBeNull();
});
