import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { useFormBody } from './FormBody';

const MIN_COLUMN_WIDTH = 160;

export function FieldLabel({ children }) {
  return (
    <AppText variant="captionStrong" color="secondaryText">
      {children}
    </AppText>
  );
}

/** Shows the message of react-hook-form's `error`, or else `hint`. */
export function FieldMessage({ error, hint }) {
  if (error) {
    return (
      <AppText role="alert" aria-live="polite" variant="captionStrong" color="error">
        {error.message}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" color="secondaryText">
      {hint}
    </AppText>
  ) : null;
}

/** A control with its label above and its message below. */
export function Field({ ref, label, hint, error, children }) {
  const styles = useStyles();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {Boolean(label) && <FieldLabel>{label}</FieldLabel>}
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldOutline({ isFocused, hasError, style, children }) {
  const styles = useStyles();
  const { isReadOnly } = useFormBody();
  const stateStyles = [
    isFocused && styles.focused,
    hasError && styles.invalid,
    isReadOnly && styles.readOnly,
  ];
  return <View style={[styles.outline, stateStyles, style]}>{children}</View>;
}

/** Lays fields side by side, or one above the other on a narrow screen or with large text. */
export function FieldRow({ children }) {
  const styles = useStyles();
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map(field => (
        <View key={field.key} style={[styles.column, { flexBasis }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: { gap: 6 },
    outline: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderRadius: radii.field,
      borderWidth: 1,
      flexDirection: 'row',
      gap: spacing.xs,
      minHeight: sizes.field,
      paddingHorizontal: 14,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 3px ${colors.primaryContainer}` },
    invalid: { borderColor: colors.error },
    readOnly: { backgroundColor: colors.inset, borderColor: colors.divider },
    row: { columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
    column: { flexGrow: 1, flexShrink: 1 },
  }),
);
