import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SwitchField } from '../forms/SwitchField';
import { MoneyField } from '../forms/TextField';
import { RowCard } from '../ui/Card';

/** Asks for the receipt's GST, or for the answer that the whole amount has GST. */
export function ReceiptGstFields({ hasFullGst }) {
  return (
    <RowCard>
      <SwitchField name="hasFullGst" label="Whole amount has GST" />
      {!hasFullGst && (
        <View style={styles.field}>
          <MoneyField
            name="receiptGst"
            label="GST on the receipt"
            hint="Enter 0 if it shows none."
          />
        </View>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
