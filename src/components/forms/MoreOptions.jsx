import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/**
 * Collapses the fields that most entries do not need. `summary` names those that are set. An error
 * in one of `fieldNames` expands the card and focuses that field.
 */
export function MoreOptions({ summary, fieldNames, children }) {
  const { setFocus } = useFormContext();
  const { errors } = useFormState();
  const [isExpanded, setIsExpanded] = useState(false);
  const [revealedError, setRevealedError] = useState(null);

  const invalidFieldName = fieldNames.find(name => errors[name]);
  if (invalidFieldName && !isExpanded) {
    setIsExpanded(true);
    setRevealedError({ fieldName: invalidFieldName });
  }
  useEffect(() => {
    if (revealedError) {
      setFocus(revealedError.fieldName);
    }
  }, [revealedError, setFocus]);

  return (
    <RowCard>
      <Touchable
        aria-label="More options"
        aria-expanded={isExpanded}
        accessibilityHint={summary}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.texts}>
          <AppText variant="label">More options</AppText>
          {Boolean(summary) && (
            <AppText variant="caption" color="secondaryText" style={styles.summary}>
              {summary}
            </AppText>
          )}
        </View>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={18} />
      </Touchable>
      {isExpanded && <View style={styles.fields}>{children}</View>}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  summary: { flexShrink: 1 },
  fields: { gap: spacing.lg, padding: spacing.lg },
});
