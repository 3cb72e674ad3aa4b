import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { formatPeriodName } from '../../lib/period-dates';
import { useManualEntryAction } from '../manual-entries/use-manual-entry-action';
import { MenuButton } from '../ui/MenuButton';

export function WorkspaceMenu({ period, section }) {
  const navigation = useNavigation();
  const manualEntryAction = useManualEntryAction(period.id, section);
  const { id: periodId, businessId } = period;
  const isDraft = period.status === 'draft';

  const actions = [
    isDraft && {
      label: 'Import bank statement',
      description: 'From your bank’s CSV file',
      icon: FileUp,
      onPress: () => navigation.navigate('Import', { periodId }),
    },
    isDraft && manualEntryAction,
    {
      label: 'Import rules',
      description: 'The categories remembered for your payees',
      icon: ListChecks,
      onPress: () => navigation.navigate('ImportRules', { businessId }),
    },
    isDraft && {
      label: 'Edit period',
      description: 'Its dates and how you report withholding',
      icon: Pencil,
      onPress: () => navigation.navigate('PeriodForm', { businessId, periodId }),
    },
  ];
  return <MenuButton label="Period options" title={formatPeriodName(period)} actions={actions} />;
}
