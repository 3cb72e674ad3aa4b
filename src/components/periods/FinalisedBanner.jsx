import Lock from 'lucide-react-native/icons/lock';
import { useRepositories } from '../../contexts/RecordsContext';
import { formatPeriodName } from '../../lib/period-dates';
import { Banner } from '../ui/Banner';
import { useDialogs } from '../ui/DialogProvider';
import { useAction } from '../ui/use-action';

/** The lock banner with Reopen. It renders nothing for a draft. */
export function FinalisedBanner({ period }) {
  const { reopenPeriod } = useRepositories();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();

  async function confirmReopen() {
    const isConfirmed = await requestConfirmation({
      title: `Reopen ${formatPeriodName(period)}?`,
      message:
        'It goes back to draft so you can edit it. This doesn’t amend a BAS you’ve already lodged: revise that with the ATO, or correct it on a later BAS.',
      confirmLabel: 'Reopen',
    });
    if (isConfirmed) {
      await reopenPeriod(period.id);
    }
  }

  if (period.status !== 'finalised') {
    return null;
  }
  return (
    <Banner
      icon={Lock}
      tone="positive"
      message="Finalised and read-only"
      actionLabel="Reopen"
      onPress={() => runAction(confirmReopen)}
    />
  );
}
