import { useEffect, useMemo, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { findCategory } from '../../lib/categories';
import {
  indexDescriptions,
  suggestTransactions,
} from '../../lib/transactions/description-suggestions';
import {
  formatBusinessUse,
  GST_STATUS_NAMES,
  KIND_NAMES,
} from '../../lib/transactions/transaction-text';
import { spacing } from '../../theme/tokens';
import { useFormBody } from '../forms/FormBody';
import { SuggestionList } from '../forms/SuggestionList';
import { TextField } from '../forms/TextField';
import { TransactionTile } from './TransactionTile';

function describeSettings(transaction) {
  const { kind, categoryId, gstStatus } = transaction;
  const treatment = findCategory(categoryId)?.shortName ?? GST_STATUS_NAMES[gstStatus];
  return `${KIND_NAMES[kind]} · ${treatment}${formatBusinessUse(transaction)}`;
}

/** Offers `recentTransactions` that match the typed `description`. A tap calls `onSelect(transaction)`. */
export function DescriptionField({ description, canSuggest, recentTransactions, onSelect }) {
  const { setValue } = useFormContext();
  const { scrollToView } = useFormBody();
  const fieldRef = useRef(null);
  const [isTyping, setIsTyping] = useState(false);
  const index = useMemo(() => indexDescriptions(recentTransactions), [recentTransactions]);

  function changeDescription(text) {
    setIsTyping(true);
    setValue('description', text, { shouldDirty: true, shouldValidate: true });
  }

  function selectTransaction(transaction) {
    setIsTyping(false);
    onSelect(transaction);
  }

  const query = canSuggest && isTyping ? description : '';
  const suggestions = suggestTransactions(index, query).map(transaction => ({
    key: transaction.id,
    leading: <TransactionTile transaction={{ ...transaction, refundType: null }} />,
    title: transaction.description,
    subtitle: describeSettings(transaction),
    onPress: () => selectTransaction(transaction),
  }));

  // The keyboard would otherwise cover the list.
  const hasSuggestions = suggestions.length > 0;
  useEffect(() => {
    if (hasSuggestions && Keyboard.isVisible()) {
      scrollToView(fieldRef.current);
    }
  }, [hasSuggestions, scrollToView]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <TextField
        name="description"
        label="Description"
        placeholder="Optional"
        onChangeText={changeDescription}
        onEndEditing={() => setIsTyping(false)}
      />
      <SuggestionList suggestions={suggestions} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
