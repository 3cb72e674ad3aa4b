import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SearchField } from '../ui/SearchField';
import { BusinessList } from './BusinessList';

/** Calls `onBack` in place of Android's default, which on Home leaves the app. */
function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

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
      <BusinessList overviews={overviews} query={deferredQuery} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.xs, marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
