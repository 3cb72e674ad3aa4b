import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../lib/money';
import { spacing } from '../../theme/tokens';
import { ResultLine } from '../lines/ResultLine';

function describeWithheld({ isEdited, isDateRequired, isTableMissing }) {
  if (isEdited) {
    return 'Tax withheld, entered by you';
  }
  if (isTableMissing) {
    return 'Enter the tax withheld below';
  }
  return isDateRequired ? 'Choose the date to see the tax withheld' : 'Tax withheld';
}

/** `preview` comes from `previewPay`. */
export function PayResult({ preview }) {
  const { withheldCents, takeHomeCents } = preview;
  const hasResult = withheldCents !== null;
  return (
    <View style={styles.results}>
      <ResultLine
        code="W2"
        message={describeWithheld(preview)}
        value={hasResult ? formatCents(withheldCents) : null}
      />
      {hasResult && (
        <ResultLine tone="positive" message="Take-home pay" value={formatCents(takeHomeCents)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: spacing.sm },
});
