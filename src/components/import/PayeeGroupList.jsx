import { memo, useCallback, useMemo } from 'react';
import { listReviewSections } from '../../lib/import/review/review-sections';
import { CardList } from '../ui/CardList';
import { PayeeGroupRow } from './PayeeGroupRow';
import { QuickAnswers } from './QuickAnswers';
import { useReview } from './review-context';
import { useTapLock } from './use-tap-lock';

const MemoisedPayeeGroupRow = memo(PayeeGroupRow);

function getItemKey(group) {
  return group.key;
}

/** The payee groups under review, those with a question first. Its props go to `CardList`. */
export function PayeeGroupList(listProps) {
  const { groups, period } = useReview();
  const isDraft = period.status === 'draft';
  const sections = useMemo(() => listReviewSections(groups), [groups]);
  // An answer moves the next payee's chips under the finger, where a double tap would answer it too.
  const { isLocked, lockTaps } = useTapLock();
  const renderRow = useCallback(
    (group, { rowType }) => (
      <>
        <MemoisedPayeeGroupRow group={group} />
        {isDraft && rowType === 'question' && (
          <QuickAnswers key={group.key} group={group} isDisabled={isLocked} onAnswer={lockTaps} />
        )}
      </>
    ),
    [isDraft, isLocked, lockTaps],
  );
  return (
    <CardList sections={sections} renderRow={renderRow} getItemKey={getItemKey} {...listProps} />
  );
}
