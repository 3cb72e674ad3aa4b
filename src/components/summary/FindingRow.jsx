import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useRepositories } from '../../contexts/RecordsContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { useDialogs } from '../ui/DialogProvider';
import { PillButton } from '../ui/Pill';
import { showUndoToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';
import { getFindingLink } from './finding-links';
import { FindingTile } from './FindingTile';

const DAMAGE_PROMPT = {
  title: 'Are all your records back?',
  message:
    'The figures will no longer be marked incomplete. Compare this period with your bank statement and receipts first.',
  confirmLabel: 'Yes, they’re complete',
};

/** A finding with the link that fixes it, and Dismiss when it is advisory. */
export function FindingRow({ finding, period }) {
  const navigation = useNavigation();
  const { updatePeriod, acknowledgeDamage } = useRepositories();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();
  const link = getFindingLink(finding, period);

  async function dismissFinding() {
    const { dismissedFindingIds } = period;
    await updatePeriod(period.id, { dismissedFindingIds: [...dismissedFindingIds, finding.id] });
    showUndoToast('Dismissed', () => updatePeriod(period.id, { dismissedFindingIds }));
  }

  async function confirmRecordsComplete() {
    if (await requestConfirmation(DAMAGE_PROMPT)) {
      await acknowledgeDamage(period.id);
    }
  }

  return (
    <View style={styles.row}>
      <View style={styles.titleRow}>
        <FindingTile finding={finding} />
        <AppText role="heading" variant="amount" style={styles.title}>
          {finding.title}
        </AppText>
      </View>
      <AppText color="secondaryText" style={styles.detail}>
        {finding.detail}
      </AppText>
      <View style={styles.actions}>
        <PillButton
          label={link.label}
          accessibilityHint={finding.title}
          onPress={() => navigation.navigate(link.routeName, link.params)}
        />
        {finding.isAdvisory && (
          <PillButton
            label="Dismiss"
            tone="neutral"
            accessibilityHint={finding.title}
            onPress={() => runAction(dismissFinding)}
          />
        )}
        {finding.kind === 'damagedRecords' && (
          <PillButton
            label="Nothing is missing now"
            tone="neutral"
            onPress={() => runAction(confirmRecordsComplete)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 14 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
  detail: { fontSize: 14, lineHeight: 20, marginTop: 2 },
  actions: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
