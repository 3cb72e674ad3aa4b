import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';
import { useAndroidBack } from '../ui/use-android-back';
import { FilterChips } from './FilterChips';

/** Filter chips and search for `selection` from `useTransactionFilter`. `onImport` is optional. */
export function TransactionToolbar({ selection, onImport }) {
  const { query, setQuery, isSearchOpen } = selection;
  useAndroidBack(() => setQuery(null), isSearchOpen);
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <FilterChips selection={selection} />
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
});
