import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo, useState } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { groupBy } from '../../lib/arrays';
import { formatFinancialYear, formatPeriodName } from '../../lib/period-dates';
import { describePeriodDeletion } from '../../lib/periods/period-change-text';
import { ActionSheet } from '../ui/ActionSheet';
import { CardList } from '../ui/CardList';
import { useDialogs } from '../ui/DialogProvider';
import { useAction } from '../ui/use-action';
import { PeriodRow } from './PeriodRow';

function listYearSections(periods) {
  const periodsByYear = groupBy(periods, period => formatFinancialYear(period.startDate));
  return [...periodsByYear].map(([title, items]) => ({ key: title, title, items }));
}

/** Lists `periods` under their financial years, each with a menu to edit or delete it. */
export function PeriodList({ periods, header }) {
  const navigation = useNavigation();
  const { deletePeriod } = useRepositories();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();
  const [menuPeriod, setMenuPeriod] = useState(null);
  const sections = useMemo(() => listYearSections(periods), [periods]);
  const renderRow = useCallback(
    period => <PeriodRow period={period} onOpenMenu={setMenuPeriod} />,
    [],
  );

  async function confirmDeletion(period) {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatPeriodName(period)}?`,
      message: describePeriodDeletion(period),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePeriod(period.id);
    }
  }

  function listMenuActions(period) {
    const { id: periodId, businessId } = period;
    return [
      {
        label: 'Edit period',
        icon: Pencil,
        onPress: () => navigation.navigate('PeriodForm', { businessId, periodId }),
      },
      {
        label: 'Delete period',
        icon: Trash,
        isDestructive: true,
        onPress: () =>
          runAction(() => confirmDeletion(period), 'Couldn’t delete the period. Try again.'),
      },
    ];
  }

  return (
    <>
      <CardList sections={sections} renderRow={renderRow} header={header} />
      {menuPeriod && (
        <ActionSheet
          title={formatPeriodName(menuPeriod)}
          actions={listMenuActions(menuPeriod)}
          onDismiss={() => setMenuPeriod(null)}
        />
      )}
    </>
  );
}
