import { groupBy } from '../../arrays';
import { normaliseName } from '../../text';

/** Returns one array of pay runs for each named employee, whatever the name's case or spacing. */
export function listEmployeePays(payRuns) {
  // Normalising is slow on Hermes, so it is done for each spelling and not for each pay run.
  const paysBySpelling = groupBy(payRuns, payRun => payRun.employeeLabel);
  const spellings = [...paysBySpelling.keys()].filter(Boolean);
  return [...groupBy(spellings, normaliseName).values()].map(employeeSpellings =>
    employeeSpellings.flatMap(spelling => paysBySpelling.get(spelling)),
  );
}
