import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStylesHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

/** A padded surface that spaces its children. */
export function Card({ style, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.surface, styles.top, styles.bottom, styles.padded, style]}
      {...viewProps}
    />
  );
}

/** One row's share of a card, for a virtualised list that cannot wrap its rows in one view. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

/** A surface whose children are rows, with a divider between each pair. */
export function RowCard({ children }) {
  return (
    <CardSegment isFirst isLast>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </CardSegment>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    surface: {
      backgroundColor: colors.surface,
      boxShadow: `0 3px 6px -1px ${colors.cardShadow}`,
      overflow: 'hidden',
    },
    top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    padded: { gap: spacing.sm, padding: spacing.lg },
  }),
);
