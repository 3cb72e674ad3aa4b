import { fillField } from '../support/fields';
import { clickButton, clickRadio, clickTab } from '../support/navigation';

async function fillCalculator(page, calculatorName, label, text) {
  await clickTab(page, 'Quick calculator');
  await clickRadio(page, calculatorName);
  await fillField(page, label, text);
}

async function openPeriodSheet(page) {
  await fillCalculator(page, 'GST', 'Amount', '1,375');
  await clickButton(page, 'Add to period');
}

export const screens = [
  {
    name: 'calculator-gst',
    demo: 'empty',
    showScreen: page => fillCalculator(page, 'GST', 'Amount', '1,375'),
  },
  {
    name: 'calculator-invalid',
    demo: 'empty',
    showScreen: page => fillCalculator(page, 'GST', 'Amount', '1,000,000,000'),
  },
  {
    name: 'calculator-withholding',
    demo: 'empty',
    showScreen: page => fillCalculator(page, 'Withholding', 'Gross pay', '1450'),
  },
  {
    name: 'calculator-fuel',
    demo: 'empty',
    showScreen: page => fillCalculator(page, 'Fuel', 'Litres', '325'),
  },
  {
    name: 'calculator-past-table',
    demo: 'empty',
    today: '2027-08-10',
    showScreen: page => fillCalculator(page, 'Fuel', 'Litres', '325'),
  },
  { name: 'calculator-periods', demo: 'bookkeeper', showScreen: openPeriodSheet },
  { name: 'calculator-no-periods', demo: 'empty', showScreen: openPeriodSheet },
];
