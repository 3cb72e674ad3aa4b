import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBusinessPeriods, useRepositories } from '../../contexts/RecordsContext';
import { formatPeriodName } from '../../lib/period-dates';
import { loadFindings } from '../../lib/tax/checks/findings-cache';
import { omitDismissedFindings } from '../../lib/tax/checks/list-findings';
import { findPreviousInstalmentPeriod } from '../../lib/tax/instalments';
import { FindingsSheet } from '../summary/FindingsSheet';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/DialogProvider';
import { showToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';
import { yieldToRenderer } from '../ui/yield-to-renderer';

/** Shows a period's findings, or asks for confirmation, then finalises it and offers a backup. */
export function FinaliseButton({ period, tone }) {
  const navigation = useNavigation();
  const { readLines, finalisePeriod } = useRepositories();
  const businessPeriods = useBusinessPeriods(period.businessId);
  const { requestConfirmation } = useDialogs();
  const { runAction, isRunning } = useAction();
  const [shownFindings, setShownFindings] = useState(null);

  async function finaliseAndOfferBackup() {
    await finalisePeriod(period.id);
    showToast(`${formatPeriodName(period)} is finalised. Keep a copy off this phone?`, {
      label: 'Back up',
      onPress: () => navigation.navigate('Backup'),
    });
  }

  function confirmFinalise() {
    return requestConfirmation({
      title: `Finalise ${formatPeriodName(period)}?`,
      message:
        'This locks its figures until you reopen it. It doesn’t lodge your BAS with the ATO.',
      confirmLabel: 'Finalise',
    });
  }

  async function checkAndFinalise() {
    await yieldToRenderer();
    const lines = await readLines(period.id);
    const previousPeriod = findPreviousInstalmentPeriod(period, businessPeriods);
    const findings = omitDismissedFindings(loadFindings({ period, lines, previousPeriod }), period);
    if (findings.length > 0) {
      setShownFindings(findings);
    } else if (await confirmFinalise()) {
      await finaliseAndOfferBackup();
    }
  }

  return (
    <>
      <Button
        label="Mark finalised"
        tone={tone}
        isBusy={isRunning}
        onPress={() => runAction(checkAndFinalise)}
      />
      {shownFindings && (
        <FindingsSheet
          period={period}
          findings={shownFindings}
          onFinalise={() => runAction(finaliseAndOfferBackup)}
          onDismiss={() => setShownFindings(null)}
        />
      )}
    </>
  );
}
