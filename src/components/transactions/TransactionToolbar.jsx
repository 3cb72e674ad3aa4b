import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber } from '../../lib/decimal';
import { formatCount } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Chip } from '../ui/Pill';
import { SearchField } from '../ui/SearchField';
import { useAndroidBack } from '../ui/use-android-back';

function FilterChip({ filter, selection }) {
  const matchCount = selection.matches.length;
  const isApplied = filter === selection.appliedFilter;
  return (
    <Chip
      aria-label={filter.name}
      accessibilityHint={isApplied ? formatCount(matchCount, 'transaction') : undefined}
      label={isApplied ? `${filter.name} ${formatNumber(matchCount)}` : filter.name}
      isSelected={filter === selection.filter}
      onPress={() => selection.setFilter(filter)}
    />
  );
}

/** Filter chips and search for `selection` from `useTransactionFilter`. `onImport` is optional. */
export function TransactionToolbar({ selection, onImport }) {
  const { filters, query, setQuery } = selection;
  const isSearchOpen = query !== null;
  useAndroidBack(() => setQuery(null), isSearchOpen);
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Show"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {filters.map(filter => (
            <FilterChip key={filter.id} filter={filter} selection={selection} />
          ))}
        </ScrollView>
        {onImport && (
          <IconButton
            icon={FileUp}
            label="Import bank statement"
            hasBackground
            onPress={onImport}
          />
        )}
        <IconButton
          icon={isSearchOpen ? X : Search}
          label={isSearchOpen ? 'Close search' : 'Search'}
          hasBackground
          onPress={() => setQuery(isSearchOpen ? null : '')}
        />
      </View>
      {isSearchOpen && (
        <SearchField
          label="Description, category or amount"
          value={query}
          onChangeText={setQuery}
          autoFocus
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, marginBottom: -spacing.xs },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  chips: { gap: spacing.sm },
});
