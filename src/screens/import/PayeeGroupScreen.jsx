import { useCallback, useMemo } from 'react';
import { AnswerOptions } from '../../components/import/AnswerOptions';
import { BankRow, toBankRow } from '../../components/import/BankRow';
import { InclusionButton } from '../../components/import/InclusionButton';
import { PayeeTotalsCard } from '../../components/import/PayeeTotalsCard';
import { useReview } from '../../components/import/review-context';
import { useSelectedGroup } from '../../components/import/use-selected-group';
import { FinalisedBanner } from '../../components/periods/FinalisedBanner';
import { Badge } from '../../components/ui/Badge';
import { CardList } from '../../components/ui/CardList';
import { Screen } from '../../components/ui/Screen';
import { findCategory } from '../../lib/categories';
import { formatCount } from '../../lib/text';

function getItemKey(transaction) {
  return transaction.importKey;
}

function renderStatusBadge(transaction, isIncluded) {
  if (!isIncluded) {
    return <Badge label="Left out" tone="neutral" />;
  }
  return transaction.reviewReasons.length > 0 && <Badge label="To review" tone="warning" />;
}

/** Answers for a payee's rows or, when the route has an `importKey`, for one of them. */
export function PayeeGroupScreen({ navigation, route }) {
  const selection = route.params;
  const { period } = useReview();
  const group = useSelectedGroup(selection);
  const { key: groupKey, transactions, includedTransactions } = group;
  const hasSeveralRows = transactions.length > 1;
  const isDraft = period.status === 'draft';

  const sections = useMemo(
    () => [{ key: 'rows', title: formatCount(transactions.length, 'row'), items: transactions }],
    [transactions],
  );
  const includedRows = useMemo(() => new Set(includedTransactions), [includedTransactions]);
  const renderRow = useCallback(
    transaction => {
      const { importKey, categoryId } = transaction;
      const openRow = () => navigation.navigate('PayeeRow', { groupKey, importKey });
      return (
        <BankRow
          row={toBankRow(transaction)}
          detail={findCategory(categoryId)?.shortName}
          valueBadge={renderStatusBadge(transaction, includedRows.has(transaction))}
          hasChevron={hasSeveralRows}
          onPress={hasSeveralRows ? openRow : undefined}
        />
      );
    },
    [navigation, groupKey, includedRows, hasSeveralRows],
  );

  const header = (
    <>
      <FinalisedBanner period={period} />
      <PayeeTotalsCard group={group} />
      {isDraft && group.status !== 'omitted' && (
        <AnswerOptions
          title={selection.importKey ? 'For this row only' : 'For this payee'}
          selection={selection}
          group={group}
        />
      )}
      {isDraft && <InclusionButton selection={selection} group={group} />}
    </>
  );
  return (
    <Screen title={group.payeeName} subtitle={selection.importKey && 'One row'}>
      <CardList sections={sections} renderRow={renderRow} getItemKey={getItemKey} header={header} />
    </Screen>
  );
}
