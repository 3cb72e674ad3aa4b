import { StyleSheet, View } from 'react-native';
import { createStylesHook, useColors } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { BrandGradient } from './BrandGradient';
import { TallyMark } from './TallyMark';

/** The width inside the card on a 320-point screen. */
const CONTENT_WIDTH = 250;
const STAT_PADDING = spacing.md;

/** The gradient card that holds a screen's key figures. `tag` or `action` ends the title's row. */
export function HeroCard({ title, tag, action, children }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.shadow}>
      <BrandGradient style={styles.card}>
        <View style={styles.motif}>
          <TallyMark size={156} color={colors.gradientMotif} />
        </View>
        {Boolean(title) && (
          <View style={styles.titleRow}>
            <AppText variant="overline" color="onGradient" style={styles.title}>
              {title}
            </AppText>
            {Boolean(tag) && (
              <View style={styles.tag}>
                <AppText
                  variant="captionStrong"
                  color="onGradient"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {tag}
                </AppText>
              </View>
            )}
            {action && <View style={styles.action}>{action}</View>}
          </View>
        )}
        {children}
      </BrandGradient>
    </View>
  );
}

/** The card's large figure, with an optional word after it such as "payable". */
export function HeroFigure({ value, suffix }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={suffix ? `${value} ${suffix}` : value}
      style={styles.figure}
    >
      <AmountText variant="figure" color="onGradient" maxWidth={CONTENT_WIDTH}>
        {value}
      </AmountText>
      {Boolean(suffix) && (
        <AppText variant="label" color="onGradient">
          {suffix}
        </AppText>
      )}
    </View>
  );
}

/** Figures side by side. Each of `stats` is `{ label, value }` and is read as "label, value". */
export function HeroStats({ stats }) {
  const styles = useStyles();
  return (
    <View style={styles.statsClip}>
      <View style={styles.stats}>
        {stats.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${value}`}
            style={styles.stat}
          >
            <AppText variant="caption" color="onGradient">
              {label}
            </AppText>
            <AmountText variant="heading" color="onGradient" maxWidth={CONTENT_WIDTH}>
              {value}
            </AmountText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    shadow: {
      backgroundColor: colors.gradientStart,
      borderRadius: radii.hero,
      boxShadow: `0 6px 16px -2px ${colors.raisedShadow}`,
    },
    card: { borderRadius: radii.hero, gap: spacing.sm, overflow: 'hidden', padding: 18 },
    motif: { position: 'absolute', right: -16, top: 10, transform: [{ rotate: '8deg' }] },
    titleRow: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.xs,
      justifyContent: 'space-between',
    },
    title: { flexShrink: 1 },
    tag: {
      backgroundColor: colors.gradientInset,
      borderRadius: radii.pill,
      flexShrink: 1,
      paddingHorizontal: 10,
      paddingVertical: spacing.xs,
    },
    action: { margin: -spacing.md },
    figure: {
      alignItems: 'baseline',
      columnGap: spacing.sm,
      flexDirection: 'row',
      flexWrap: 'wrap',
    },
    // The negative margin moves the divider of the first figure on each line out of view.
    statsClip: { overflow: 'hidden' },
    stats: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginLeft: -STAT_PADDING - 1,
      marginRight: -spacing.sm,
      rowGap: spacing.sm,
    },
    stat: {
      borderLeftColor: colors.gradientDivider,
      borderLeftWidth: 1,
      flexGrow: 1,
      flexShrink: 1,
      gap: 2,
      paddingLeft: STAT_PADDING,
      paddingRight: spacing.sm,
    },
  }),
);
