import { StyleSheet, View } from 'react-native';
import { formatLabelName } from '../../lib/bas-labels';
import { TONES } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { CodeBadge } from '../ui/Badge';

/** Says what the form's entry does to the BAS label `code`. `code` and `value` are optional. */
export function ResultLine({ code, message, value, tone = 'primary' }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const label = [code && formatLabelName(code), message, value].filter(Boolean).join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.line, { backgroundColor: colors[background] }]}
    >
      {Boolean(code) && <CodeBadge code={code} tone="filled" />}
      <View style={styles.texts}>
        <AppText color={foreground} style={styles.message}>
          {message}
        </AppText>
        {Boolean(value) && (
          <AmountText variant="heading" color={foreground} style={styles.value}>
            {value}
          </AmountText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: 10,
    minHeight: 52,
    padding: spacing.md,
  },
  texts: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  message: { flexBasis: '55%', flexGrow: 1, fontSize: 14, lineHeight: 19 },
  value: { marginLeft: 'auto' },
});
