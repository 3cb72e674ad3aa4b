import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SwitchRow } from '../ui/SwitchRow';
import { useAction } from '../ui/use-action';
import { BankRow, toBankRow } from './BankRow';
import { useReview } from './review-context';

/** A bank row that matches a stored line, with the switch that imports it anyway. */
export function DuplicateRow({ transaction, hint, isIncluded }) {
  const { saveAnswer } = useReview();
  const { runAction } = useAction();
  const target = { importKey: transaction.importKey };
  return (
    <>
      <View style={styles.bankRow}>
        <BankRow row={toBankRow(transaction)} />
      </View>
      <SwitchRow
        label="Import anyway"
        hint={hint}
        value={isIncluded}
        onChange={value =>
          runAction(() => saveAnswer(target, { type: 'inclusion', isIncluded: value }))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  bankRow: { marginBottom: -spacing.lg },
});
