import { useDeferredValue, useMemo, useState } from 'react';
import {
  listTransactionFilters,
  searchTransactions,
} from '../../lib/transactions/filter-transactions';

/**
 * Holds the list's filter and search. `query` is null while the search field is closed. `matches`
 * follows in a deferred render, so that a tap or keystroke answers before a long list is filtered.
 */
export function useTransactionFilter(transactions) {
  const filters = useMemo(() => listTransactionFilters(transactions), [transactions]);
  const [defaultFilter] = filters;
  const [filter, setFilter] = useState(defaultFilter);
  const [query, setQuery] = useState(null);
  if (!filters.includes(filter)) {
    setFilter(defaultFilter);
  }

  const appliedFilter = useDeferredValue(filter);
  const appliedQuery = useDeferredValue(query?.trim() ?? '');
  const matches = useMemo(
    () => searchTransactions(transactions.filter(appliedFilter.isMatch), appliedQuery),
    [transactions, appliedFilter, appliedQuery],
  );

  function clearSelection() {
    setFilter(defaultFilter);
    setQuery(null);
  }

  const isFiltered =
    transactions.length > 0 && (appliedFilter !== defaultFilter || appliedQuery !== '');
  return {
    filters,
    filter,
    setFilter,
    query,
    setQuery,
    isSearchOpen: query !== null,
    appliedFilter,
    appliedQuery,
    matches,
    isFiltered,
    clearSelection,
  };
}
