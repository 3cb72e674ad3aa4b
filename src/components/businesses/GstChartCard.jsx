import { memo, useDeferredValue, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRoundSummary } from '../../contexts/use-period-summary';
import { listGstColumns } from '../../lib/compare/gst-chart';
import { getRangeCycle } from '../../lib/period-dates';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChartLegend } from '../ui/ChartLegend';
import { PillButton } from '../ui/Pill';
import { GstChartColumn } from './GstChartColumn';

const TITLE_BY_CYCLE = { quarterly: 'GST by quarter', monthly: 'GST by month' };

const MemoisedColumn = memo(GstChartColumn);

function getChartTitle(periods) {
  const cycles = [...new Set(periods.map(getRangeCycle))];
  return cycles.length === 1 ? TITLE_BY_CYCLE[cycles[0]] : 'GST by period';
}

function getBarWidth(columnCount) {
  if (columnCount <= 2) {
    return 44;
  }
  return columnCount <= 4 ? 20 : 14;
}

/** Charts `periods`, which are newest first and not empty. It starts on the newest. */
export function GstChartCard({ periods, onCompare }) {
  const roundSummary = useRoundSummary();
  const scrollRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  // The chart stays mounted under a workspace, and must not delay a save there.
  const chartedPeriods = useDeferredValue(periods);
  const columns = useMemo(
    () => listGstColumns(chartedPeriods, { roundSummary }),
    [chartedPeriods, roundSummary],
  );
  const hasGst = columns.some(column => column.collected.fraction + column.paid.fraction > 0);
  const selectedColumn = columns.find(({ id }) => id === selectedId) ?? columns.at(-1);
  const { name, collected, paid, isComplete } = selectedColumn;
  const title = getChartTitle(periods);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color={isComplete ? 'secondaryText' : 'warning'}>
            {isComplete ? name : `${name} · Incomplete`}
          </AppText>
        </View>
        <PillButton label="Compare" onPress={onCompare} />
      </View>
      <ChartLegend
        series={[
          { label: 'Collected', value: collected.text, color: 'primary' },
          { label: 'Paid', value: paid.text, color: 'secondSeries' },
        ]}
      />
      <View>
        {!hasGst && (
          <AppText variant="caption" color="secondaryText" style={styles.nilText}>
            No GST recorded
          </AppText>
        )}
        <ScrollView
          ref={scrollRef}
          horizontal
          role="radiogroup"
          aria-label={title}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
          contentContainerStyle={styles.columns}
        >
          {columns.map(column => (
            <MemoisedColumn
              key={column.id}
              column={column}
              barWidth={getBarWidth(columns.length)}
              isYearShown={columns[0].year !== columns.at(-1).year}
              isSelected={column === selectedColumn}
              onSelect={setSelectedId}
            />
          ))}
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  header: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  nilText: { left: 0, position: 'absolute', right: 0, textAlign: 'center', top: '30%' },
  titles: { flexShrink: 1 },
  columns: { flexGrow: 1, paddingBottom: spacing.sm, paddingTop: spacing.xs },
});
