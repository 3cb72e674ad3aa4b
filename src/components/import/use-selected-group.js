import { useMemo } from 'react';
import { useRetainedValue } from '../../contexts/use-retained-value';
import { narrowGroup } from '../../lib/import/review/payee-groups';
import { useReview } from './review-context';

/** Returns the selected rows as a group. A closing screen keeps the last value of deleted rows. */
export function useSelectedGroup({ groupKey, importKey }) {
  const { groups } = useReview();
  const selectedGroup = useMemo(() => {
    const group = groups.find(({ key }) => key === groupKey);
    return group && importKey ? narrowGroup(group, importKey) : group;
  }, [groups, groupKey, importKey]);
  return useRetainedValue(selectedGroup);
}
