import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { formatLabelName } from '../../lib/bas-labels';
import { calculateInstalment } from '../../lib/tax/instalments';
import { listInstalmentRows } from '../../lib/tax/summary-rows';
import { spacing } from '../../theme/tokens';
import { CodeBadge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { PillButton } from '../ui/Pill';
import { RowSection } from '../ui/RowSection';
import { InstalmentMonthHint } from './InstalmentMonthHint';
import { useInstalmentActions } from './use-instalment-actions';

/** The labels of a period's instalment, and what is left to confirm or enter. */
export function InstalmentDetails({ period }) {
  const { openForm, confirmInstalment, removeInstalment } = useInstalmentActions(period);
  const { missingLabelCodes, isVaried } = calculateInstalment(period);
  const { instalmentMethod } = period;
  const isDraft = period.status === 'draft';
  const methodName = instalmentMethod === 'rate' ? 'Rate method' : 'Amount method';

  return (
    <>
      {isDraft && period.isInstalmentCarriedForward && (
        <Banner
          icon={History}
          tone="warning"
          message={`Copied from last time. Same ${instalmentMethod} on this BAS?`}
          actionLabel="Confirm"
          onPress={confirmInstalment}
        />
      )}
      {isDraft && missingLabelCodes.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`Fill in ${missingLabelCodes.map(formatLabelName).join(' and ')}`}
          onPress={openForm}
        />
      )}
      <InstalmentMonthHint period={period} />
      <RowSection title={isVaried ? `${methodName} · Varied` : methodName}>
        {listInstalmentRows(period).map(row => (
          <ListRow
            key={row.code}
            leading={<CodeBadge code={row.code} />}
            title={row.name}
            subtitle={row.explanation}
            value={row.displayText}
            valueColor={row.value === null || row.isIncomplete ? 'warning' : 'text'}
            onPress={openForm}
          />
        ))}
      </RowSection>
      {isDraft && (
        <View style={styles.actions}>
          <PillButton label="Edit instalment" icon={Pencil} onPress={openForm} />
          <PillButton
            label="Remove"
            aria-label="Remove instalment"
            icon={Trash}
            tone="error"
            onPress={removeInstalment}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.xs,
  },
});
