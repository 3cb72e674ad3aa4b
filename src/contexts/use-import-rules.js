import { useEffect, useState } from 'react';
import { useRecordState, useRepositories } from './RecordsContext';

/** Loads a business's import rules. `rules` is undefined until they have loaded. */
export function useImportRules(businessId) {
  const { loadImportRules } = useRepositories();
  const rules = useRecordState(state => state.importRulesByBusinessId[businessId]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      loadImportRules(businessId).catch(() => setHasFailed(true));
    }
  }, [businessId, hasFailed, loadImportRules]);

  return { rules, hasFailed, retryLoad: () => setHasFailed(false) };
}
