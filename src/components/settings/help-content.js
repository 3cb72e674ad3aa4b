export const FIRST_BAS_STEPS = [
  {
    title: 'Add your business',
    text: 'Your BAS from the ATO shows whether you report monthly or quarterly, and on a cash or accrual basis.',
  },
  {
    title: 'Start a period',
    text: 'Open the business, tap New period and pick the quarter or month on your BAS.',
  },
  {
    title: 'Enter sales and purchases',
    text: 'Add them one by one, or import a CSV file from your bank. Fill in Wages, Instalments and Fuel only if they apply to you.',
  },
  {
    title: 'Check the summary',
    text: 'Tallyroo points out anything that looks wrong. Tap a figure to see how it was worked out.',
  },
  {
    title: 'Lodge with the ATO',
    text: 'Use Copy to ATO form to enter each figure in myGov or Online services for business. A BAS with nothing to report must still be lodged.',
  },
  {
    title: 'Finalise and back up',
    text: 'Mark finalised locks the period. Save a backup, and keep it with your receipts for five years.',
  },
];

export const EXCLUSION_GROUPS = [
  {
    title: 'GST',
    exclusions: [
      {
        title: 'Full GST reporting',
        text: 'For GST turnover of $10 million or more: export sales (G2), other GST-free sales (G3), capital purchases (G10) and non-capital purchases (G11).',
      },
      {
        title: 'GST instalments and annual GST',
        text: 'Tallyroo works out your actual GST for each month or quarter.',
      },
    ],
  },
  {
    title: 'PAYG withholding',
    exclusions: [
      {
        title: 'Medicare levy adjustments and tax offsets',
        text: 'If an employee claims one, enter the amount you really withheld.',
      },
      {
        title: 'Special tax tables',
        text: 'For working holiday makers, bonuses or termination pay, look up the amount in the ATO’s table and enter it.',
      },
    ],
  },
  {
    title: 'Other taxes',
    exclusions: [
      {
        title: 'Fringe benefits, wine and luxury car taxes',
        text: 'If your BAS has any of these, its totals will differ from Tallyroo’s.',
      },
    ],
  },
];
