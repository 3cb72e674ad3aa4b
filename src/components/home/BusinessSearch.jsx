import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SearchField } from '../ui/SearchField';
import { useAndroidBack } from '../ui/use-android-back';
import { BusinessList } from './BusinessList';

export function BusinessSearch({ overviews, onClose }) {
  useAndroidBack(onClose);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <SearchField
        label="Search by name or ABN"
        value={query}
        onChangeText={setQuery}
        autoFocus
        style={styles.field}
      />
      <BusinessList overviews={overviews} query={deferredQuery} isSearchable />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.xs, marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
