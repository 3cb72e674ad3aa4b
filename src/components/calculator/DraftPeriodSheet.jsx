import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useBusinesses, usePeriods } from '../../contexts/RecordsContext';
import { listDraftPeriods, searchDraftPeriods } from '../../lib/calculator/draft-periods';
import { getInitials } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Tile } from '../ui/Tile';
import { NoDraftsState } from './NoDraftsState';

const MIN_SEARCHABLE_COUNT = 7;

function DraftRow({ draft, onSelect }) {
  const { periodId, periodName, businessName } = draft;
  return (
    <ListRow
      aria-label={`${businessName}, ${periodName}`}
      leading={<Tile text={getInitials(businessName)} />}
      title={businessName}
      titleLineLimit={2}
      subtitle={periodName}
      hasChevron
      onPress={() => onSelect(periodId)}
    />
  );
}

function SearchableDraftList({ drafts, onSelect }) {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label="Search drafts"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        data={searchDraftPeriods(drafts, query)}
        renderItem={({ item }) => <DraftRow draft={item} onSelect={onSelect} />}
        keyExtractor={draft => draft.periodId}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No matches" message="Try part of the business name." />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** Calls `onSelect(periodId)`, or `onNavigate(routeName, params)` when there is no draft to pick. */
export function DraftPeriodSheet({ onSelect, onNavigate, onDismiss }) {
  const businesses = useBusinesses();
  const periods = usePeriods();
  const drafts = useMemo(() => listDraftPeriods(businesses, periods), [businesses, periods]);
  const isSearchable = drafts.length >= MIN_SEARCHABLE_COUNT;

  return (
    <Sheet title="Add to which period?" isTall={isSearchable} onDismiss={onDismiss}>
      {isSearchable ? (
        <SearchableDraftList drafts={drafts} onSelect={onSelect} />
      ) : (
        <SheetBody>
          {drafts.map(draft => (
            <DraftRow key={draft.periodId} draft={draft} onSelect={onSelect} />
          ))}
          {drafts.length === 0 && <NoDraftsState businesses={businesses} onNavigate={onNavigate} />}
        </SheetBody>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
});
