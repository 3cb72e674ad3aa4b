export const GST_BASIS_NAMES = { cash: 'Cash', accrual: 'Accrual' };

export const CYCLE_NAMES = { quarterly: 'Quarterly', monthly: 'Monthly' };
