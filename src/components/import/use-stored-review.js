import { useMemo, useState } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { useRateTable } from '../../contexts/ServicesContext';
import { answerStoredLines, listReviewGroups } from '../../lib/import/review/stored-review';
import { yieldToRenderer } from '../ui/yield-to-renderer';

function collectIds(transactions, isMatch) {
  return new Set(transactions.filter(isMatch).map(({ id }) => id));
}

/**
 * Returns the `ReviewContext` value for a period's stored `transactions`. A line stays listed after
 * it is answered, so that the answer can be changed.
 */
export function useStoredReview({ period, transactions, rules }) {
  const { saveLines } = useRepositories();
  const rateTable = useRateTable();
  const [unlistedIds] = useState(() => collectIds(transactions, line => !line.needsReview));

  return useMemo(() => {
    const retainedIds = collectIds(transactions, ({ id }) => !unlistedIds.has(id));
    const storedReview = { transactions, rules, period, rateTable, retainedIds };
    async function saveAnswer(target, answer) {
      await yieldToRenderer();
      const { inputs, ...changes } = answerStoredLines(storedReview, target, answer);
      return saveLines(period.id, 'transactions', inputs, changes);
    }
    return { period, groups: listReviewGroups(storedReview), isStored: true, saveAnswer };
  }, [period, transactions, rules, rateTable, unlistedIds, saveLines]);
}
