import { useNavigation } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { describeOmittedCounts } from '../../lib/import/plan/import-text';
import { isUnreadableRow } from '../../lib/import/statement/skip-reasons';
import { Banner } from '../ui/Banner';

/** Counts the file's rows that the app leaves out, and opens them. Renders nothing without any. */
export function OmittedRowsBanner({ summary, skippedRows }) {
  const navigation = useNavigation();
  const duplicateCount = summary.possibleDuplicates.length;
  const message = describeOmittedCounts({
    ...summary,
    duplicateCount,
    skippedCount: skippedRows.length,
  });
  if (message === '') {
    return null;
  }
  // Beside new rows, one that is already imported may be an identical row of another account.
  const mayBeOtherAccount = summary.alreadyImportedCount > 0 && summary.rowCount > 0;
  const needsAttention =
    duplicateCount > 0 || mayBeOtherAccount || skippedRows.some(isUnreadableRow);
  return (
    <Banner
      icon={needsAttention ? TriangleAlert : CircleSlash}
      tone={needsAttention ? 'warning' : 'neutral'}
      message={message}
      onPress={() => navigation.navigate('OmittedRows')}
    />
  );
}
