import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../lib/money';
import { formatCount } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { ResultLine } from '../lines/ResultLine';
import { Banner } from '../ui/Banner';
import { PayDatesField } from './PayDatesField';

/** The totals and dates of a repeated pay. `preview` comes from `previewRepeatedPay`. */
export function RepeatPayPreview({ preview }) {
  const { plannedDates, payCount, otherDateCount, totals } = preview;
  const payCountText = formatCount(payCount, 'pay');
  return (
    <>
      {totals && (
        <View style={styles.totals}>
          <ResultLine
            code="W1"
            message={`Total wages\n${payCountText}`}
            value={formatCents(totals.grossCents)}
          />
          <ResultLine
            code="W2"
            message={`Tax withheld\n${payCountText}`}
            value={formatCents(totals.withheldCents)}
          />
        </View>
      )}
      {otherDateCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`This employee already has ${formatCount(otherDateCount, 'pay')} between these dates. Check that you aren’t adding any twice.`}
        />
      )}
      <PayDatesField plannedDates={plannedDates} />
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
});
