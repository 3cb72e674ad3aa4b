import { fillField } from '../support/fields';
import { clickButton, openWorkspace } from '../support/navigation';

const HAULAGE_FUEL = { businessName: 'Redgum Haulage', periodName: 'December 2026', tab: 'Fuel' };
const EXTREME_FUEL = { businessName: 'Woolloomooloo', tab: 'Fuel' };

export const screens = [
  { name: 'fuel', demo: 'standard', showScreen: page => openWorkspace(page, HAULAGE_FUEL) },
  {
    name: 'fuel-empty',
    demo: 'extreme',
    showScreen: page => openWorkspace(page, { businessName: 'Dormant', tab: 'Fuel' }),
  },
  { name: 'fuel-extreme', demo: 'extreme', showScreen: page => openWorkspace(page, EXTREME_FUEL) },
  {
    name: 'fuel-form',
    demo: 'standard',
    showScreen: async page => {
      await openWorkspace(page, HAULAGE_FUEL);
      await clickButton(page, 'Add');
      await fillField(page, 'Litres', '1240.5');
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
