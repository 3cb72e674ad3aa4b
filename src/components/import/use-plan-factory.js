import { useBusinessPeriods, useRepositories } from '../../contexts/RecordsContext';
import { useRateTable, useServices } from '../../contexts/ServicesContext';
import { createImportPlan, listSearchedPeriods } from '../../lib/import/plan/create-import-plan';

/** Returns the async `createPlan(rows)`, which reads the rules and stored lines that a plan needs. */
export function usePlanFactory(period) {
  const { createId } = useServices();
  const rateTable = useRateTable();
  const { readLines, loadImportRules } = useRepositories();
  const businessPeriods = useBusinessPeriods(period.businessId);

  return async function createPlan(rows) {
    const searchedPeriods = listSearchedPeriods(period, businessPeriods);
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
