import { buildSale } from '../../builders';
import { renderApp } from '../../support/render-app';
import { pressButton, pressTab } from '../../support/user-actions';

export const JOINERY = {
  name: 'Wattle Lane Joinery',
  periods: [{ transactions: [buildSale(), buildSale()] }],
};
export const HAULAGE = { name: 'Redgum Haulage', periods: [{ transactions: [buildSale()] }] };

export async function renderSettings(options) {
  const app = await renderApp(options);
  await pressTab('Settings');
  return app;
}

export async function renderSettingsRow(rowName, options) {
  const app = await renderSettings(options);
  await pressButton(rowName);
  return app;
}
