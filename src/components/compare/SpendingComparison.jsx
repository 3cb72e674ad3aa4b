import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { sumBy } from '../../lib/arrays';
import { hasUnknownSpending, mergeSpending } from '../../lib/compare/spending-comparison';
import { formatCents } from '../../lib/money';
import { formatPeriodName } from '../../lib/period-dates';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ChartLegend } from '../ui/ChartLegend';
import { EmptyState } from '../ui/EmptyState';
import { Hint } from '../ui/Hint';
import { SkeletonRows } from '../ui/SkeletonRows';
import { SpendingRow } from './SpendingRow';
import { useCategorySpending } from './use-category-spending';

/** Charts the purchases of `periods`, a memoised array of one or two. */
export function SpendingComparison({ periods }) {
  const { spendingLists, hasFailed, retryLoad } = useCategorySpending(periods);
  if (hasFailed) {
    return (
      <EmptyState
        icon={TriangleAlert}
        title="Couldn’t read your purchases"
        message="Your records haven’t been changed."
      >
        <Button label="Try again" icon={RotateCw} onPress={retryLoad} />
      </EmptyState>
    );
  }
  if (!spendingLists) {
    return (
      <View style={styles.skeleton}>
        <SkeletonRows />
      </View>
    );
  }

  const rows = mergeSpending(spendingLists);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={ShoppingBag}
        title="No purchases yet"
        message="Add purchases to a period to see where the money went."
      />
    );
  }
  const series = periods.map((period, index) => ({
    label: formatPeriodName(period),
    value: formatCents(sumBy(spendingLists[index], item => item.cents)),
    color: period === periods.at(-1) ? 'primary' : 'secondSeries',
  }));
  return (
    <>
      {periods.filter(hasUnknownSpending).map(period => (
        <Banner
          key={period.id}
          icon={TriangleAlert}
          tone="warning"
          message={`${formatPeriodName(period)} is incomplete, so its spending may change.`}
        />
      ))}
      <RowCard>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            Spending by category
          </AppText>
          <ChartLegend series={series} />
        </View>
        {rows.map(row => (
          <SpendingRow key={String(row.categoryId)} row={row} series={series} />
        ))}
      </RowCard>
      <Hint>The business share of your purchases, with GST and after refunds.</Hint>
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 440, marginHorizontal: -spacing.lg, marginTop: -spacing.md },
  header: { gap: spacing.sm, padding: spacing.lg },
});
