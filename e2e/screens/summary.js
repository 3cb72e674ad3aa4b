import { clickButton, openWorkspace } from '../support/navigation';

const EXTREME_PERIOD = { businessName: 'Woolloomooloo' };

/** Returns a `showScreen` that opens a period's summary and then clicks each of `buttonNames`. */
function createSummaryFlow(workspaceOptions, ...buttonNames) {
  return async function showScreen(page) {
    await openWorkspace(page, workspaceOptions);
    for (const buttonName of ['Summary', ...buttonNames]) {
      await clickButton(page, buttonName);
    }
  };
}

function createStandardScreen(name, ...buttonNames) {
  return { name, demo: 'standard', showScreen: createSummaryFlow({}, ...buttonNames) };
}

function createExtremeScreen(name, ...buttonNames) {
  return { name, demo: 'extreme', showScreen: createSummaryFlow(EXTREME_PERIOD, ...buttonNames) };
}

export const screens = [
  createStandardScreen('summary'),
  createStandardScreen('summary-share', 'Share'),
  createStandardScreen('summary-checks-clear', /before you lodge$/),
  createStandardScreen('summary-ato-form', 'Copy to ATO form', /^G1 .*not copied$/),
  createExtremeScreen('summary-incomplete'),
  createExtremeScreen('summary-working-total', /^8A /),
  createExtremeScreen('summary-checks', /before you lodge$/),
  createExtremeScreen('summary-finding-lines', 'Mark finalised', /^Rate unavailable/),
  createExtremeScreen('summary-finalise-findings', 'Mark finalised'),
  createExtremeScreen('summary-ato-form-incomplete', 'Copy to ATO form'),
  {
    name: 'summary-working',
    demo: 'small',
    showScreen: createSummaryFlow({ businessName: 'Karri' }, /^1B /),
  },
  {
    name: 'summary-finalised',
    demo: 'standard',
    showScreen: createSummaryFlow({ periodName: 'Jul–Sep 2026' }),
  },
  {
    name: 'summary-ato-form-nil',
    demo: 'extreme',
    showScreen: createSummaryFlow({ businessName: 'Dormant Holdings' }, 'Copy to ATO form'),
  },
];
