import { isInstalmentPeriod } from '../../lib/tax/instalments';
import { Hint } from '../ui/Hint';

export const INSTALMENT_MONTHS_TEXT =
  'Instalments are normally on the September, December, March and June statements only.';

/** Renders nothing for a period that normally has an instalment. */
export function InstalmentMonthHint({ period }) {
  return isInstalmentPeriod(period) ? null : <Hint color="warning">{INSTALMENT_MONTHS_TEXT}</Hint>;
}
