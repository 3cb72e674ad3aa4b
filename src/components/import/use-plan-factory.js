import { useBusinessPeriods, useRepositories } from '../../contexts/RecordsContext';
import { useRateTable, useServices } from '../../contexts/ServicesContext';
import { createImportPlan } from '../../lib/import/plan/create-import-plan';

/** Returns the async `createPlan(rows)`, which reads the rules and stored lines that a plan needs. */
export function usePlanFactory(period) {
  const { createId } = useServices();
  const rateTable = useRateTable();
  const { readLines, loadImportRules } = useRepositories();
  const businessPeriods = useBusinessPeriods(period.businessId);

  return async function createPlan(rows) {
    // An imported line whose date was edited may have moved to an adjacent period.
    const periodIndex = businessPeriods.findIndex(({ id }) => id === period.id);
    const searchedPeriods = businessPeriods.slice(Math.max(periodIndex - 1, 0), periodIndex + 2);
    const periodLines = await Promise.all(searchedPeriods.map(({ id }) => readLines(id)));
    return createImportPlan({
      rows,
      period,
      existingTransactions: periodLines.flatMap(lines => lines.transactions),
      rules: await loadImportRules(period.businessId),
      importId: createId(),
      rateTable,
    });
  };
}
