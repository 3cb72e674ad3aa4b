import { fillField } from '../support/fields';
import { clickButton, openWorkspace } from '../support/navigation';

const HAULAGE_FUEL = { businessName: 'Redgum Haulage', periodName: 'December 2026', tab: 'Fuel' };
const EXTREME_FUEL = { businessName: 'Woolloomooloo', tab: 'Fuel' };

async function fillLitres(page, text) {
  await openWorkspace(page, HAULAGE_FUEL);
  await clickButton(page, 'Add');
  await fillField(page, 'Litres', text);
}

export const screens = [
  { name: 'fuel', demo: 'standard', showScreen: page => openWorkspace(page, HAULAGE_FUEL) },
  {
    name: 'fuel-empty',
    demo: 'extreme',
    showScreen: page => openWorkspace(page, { businessName: 'Dormant', tab: 'Fuel' }),
  },
  { name: 'fuel-extreme', demo: 'extreme', showScreen: page => openWorkspace(page, EXTREME_FUEL) },
  { name: 'fuel-form', demo: 'standard', showScreen: page => fillLitres(page, '1240.5') },
  {
    name: 'fuel-form-ambiguous',
    demo: 'standard',
    showScreen: async page => {
      await fillLitres(page, '12,345');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'fuel-form-no-rate',
    demo: 'extreme',
    showScreen: async page => {
      await openWorkspace(page, EXTREME_FUEL);
      await clickButton(page, /Rate unavailable/);
    },
  },
];
