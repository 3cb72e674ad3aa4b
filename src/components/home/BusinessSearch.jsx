import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SearchField } from '../ui/SearchField';
import { BusinessList } from './BusinessList';

export function BusinessSearch({ overviews }) {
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
      <BusinessList overviews={overviews} query={deferredQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.xs, marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
