import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { formatLabelTitle, getLabel } from '../../lib/bas-labels';
import { describeDueDate } from '../../lib/periods/due-date-text';
import { calculateDueDate } from '../../lib/tax/due-dates';
import { describeIncompleteFigures } from '../../lib/tax/summary-notes';
import { buildSummaryRow, formatSummaryAmount } from '../../lib/tax/summary-rows';
import { createStylesHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { HeroCard, HeroFigure, HeroStats } from '../ui/HeroCard';
import { Hint } from '../ui/Hint';

export function NetAmountCard({ period, summary }) {
  const styles = useStyles();
  const dueDate = calculateDueDate(period, useRateTable());
  const today = useToday();
  const { code, valueText, direction, subRow } = buildSummaryRow('9', period, summary);
  const stats = ['8A', '8B'].map(totalCode => ({
    label: `${totalCode} ${getLabel(totalCode).name}`,
    value: formatSummaryAmount(summary.labels[totalCode], summary),
  }));

  return (
    <HeroCard title={formatLabelTitle(code)} tag={describeDueDate(dueDate, today)}>
      <HeroFigure value={valueText} suffix={direction} />
      {subRow && (
        <AppText variant="captionStrong" color="onGradient">
          {`${subRow.name}: ${subRow.displayText}`}
        </AppText>
      )}
      <HeroStats stats={stats} />
      {!summary.isComplete && (
        <View style={styles.warning}>
          <Hint icon={TriangleAlert} color="onGradient">
            {describeIncompleteFigures(period)}
          </Hint>
        </View>
      )}
    </HeroCard>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    warning: {
      backgroundColor: colors.gradientInset,
      borderRadius: radii.field,
      marginTop: spacing.xs,
      padding: 10,
    },
  }),
);
