import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { RowCard } from './Card';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%', '66%'];

/** The placeholder for a gradient card and its list while they load. */
export function SkeletonRows() {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      <View style={styles.hero} />
      <RowCard>
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </RowCard>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {
      flex: 1,
      gap: spacing.xl,
      overflow: 'hidden',
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
    hero: { backgroundColor: colors.inset, borderRadius: radii.hero, height: 78 },
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    tile: {
      backgroundColor: colors.inset,
      borderRadius: radii.button,
      height: sizes.tile,
      width: sizes.tile,
    },
    lines: { flex: 1, gap: spacing.sm },
    line: { backgroundColor: colors.inset, borderRadius: radii.badge, height: 12, width: '34%' },
  }),
);
