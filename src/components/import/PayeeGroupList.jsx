import { useCallback, useMemo } from 'react';
import { listReviewSections } from '../../lib/import/review-sections';
import { CardList } from '../ui/CardList';
import { PayeeGroupRow } from './PayeeGroupRow';
import { QuickAnswers } from './QuickAnswers';
import { useReview } from './review-context';

function getItemKey(group) {
  return group.key;
}

/** The payee groups under review, those with a question first. Its props go to `CardList`. */
export function PayeeGroupList(listProps) {
  const { groups, period } = useReview();
  const isDraft = period.status === 'draft';
  const sections = useMemo(() => listReviewSections(groups), [groups]);
  const renderRow = useCallback(
    (group, { rowType }) => (
      <>
        <PayeeGroupRow group={group} />
        {isDraft && rowType === 'question' && <QuickAnswers key={group.key} group={group} />}
      </>
    ),
    [isDraft],
  );
  return (
    <CardList sections={sections} renderRow={renderRow} getItemKey={getItemKey} {...listProps} />
  );
}
