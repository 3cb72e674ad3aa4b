import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatNumber } from '../../lib/decimal';
import { formatCount } from '../../lib/text';
import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Chip } from '../ui/Pill';

const FADE_WIDTH = spacing.xl;
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

function FilterChip({ filter, selection }) {
  const matchCount = selection.matches.length;
  const isApplied = filter === selection.appliedFilter;
  return (
    <Chip
      aria-label={filter.name}
      accessibilityHint={isApplied ? formatCount(matchCount, 'transaction') : undefined}
      label={isApplied ? `${filter.name} ${formatNumber(matchCount)}` : filter.name}
      isSelected={filter === selection.filter}
      onPress={() => selection.setFilter(filter)}
    />
  );
}

/** The filters of `selection` from `useTransactionFilter`, in a row that fades where it scrolls. */
export function FilterChips({ selection }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Show"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {selection.filters.map(filter => (
          <FilterChip key={filter.id} filter={filter} selection={selection} />
        ))}
      </ScrollView>
      <LinearGradient
        colors={[colors.transparentBackground, colors.background]}
        start={LEFT}
        end={RIGHT}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  chips: { gap: spacing.sm, paddingRight: FADE_WIDTH },
  fade: {
    bottom: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
    width: FADE_WIDTH,
  },
});
