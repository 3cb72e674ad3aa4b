import { useEffect, useState } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { useRateTable } from '../../contexts/ServicesContext';
import { sumSpendingByCategory } from '../../lib/tax/category-spending';

/**
 * Reads the lines of `periods`, a memoised array, and keeps only their totals by category.
 * `spendingLists` has one list for each period, and is undefined until all have loaded.
 */
export function useCategorySpending(periods) {
  const { readLines } = useRepositories();
  const rateTable = useRateTable();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCancelled = false;

    async function readSpending(period) {
      const { transactions } = await readLines(period.id);
      return sumSpendingByCategory(transactions, rateTable);
    }

    function storeResult(outcome) {
      if (!isCancelled) {
        setResult({ periods, attemptIndex, ...outcome });
      }
    }

    Promise.all(periods.map(readSpending)).then(
      spendingLists => storeResult({ spendingLists }),
      () => storeResult({ hasFailed: true }),
    );
    return () => {
      isCancelled = true;
    };
  }, [periods, attemptIndex, readLines, rateTable]);

  const isCurrent = result.periods === periods && result.attemptIndex === attemptIndex;
  const { spendingLists, hasFailed = false } = isCurrent ? result : {};
  return { spendingLists, hasFailed, retryLoad: () => setAttemptIndex(attemptIndex + 1) };
}
