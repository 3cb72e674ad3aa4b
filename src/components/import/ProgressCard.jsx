import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A `title` and `caption` above a bar that is filled to `fraction`, from 0 to 1. */
export function ProgressCard({ title, caption, fraction, children }) {
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="label" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.text}>
          {caption}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    card: { gap: 10 },
    titleRow: {
      alignItems: 'baseline',
      columnGap: spacing.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
    text: { flexShrink: 1 },
    track: { backgroundColor: colors.inset, borderRadius: radii.pill },
    fill: { backgroundColor: colors.primary, borderRadius: radii.pill, height: 8 },
  }),
);
