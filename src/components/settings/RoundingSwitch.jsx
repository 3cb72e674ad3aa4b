import DollarSign from 'lucide-react-native/icons/dollar-sign';
import { useState } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { useRoundSummary } from '../../contexts/use-period-summary';
import { SwitchRow } from '../ui/SwitchRow';
import { Tile } from '../ui/Tile';
import { useAction } from '../ui/use-action';

export function RoundingSwitch() {
  const { updateSettings } = useRepositories();
  const storedValue = useRoundSummary();
  const { runAction, isRunning } = useAction();
  // The switch shows `pendingValue` until the write completes, so that it responds at once.
  const [pendingValue, setPendingValue] = useState(storedValue);

  function saveValue(roundSummary) {
    runAction(() => {
      setPendingValue(roundSummary);
      return updateSettings({ roundSummary });
    });
  }

  return (
    <SwitchRow
      leading={<Tile icon={DollarSign} />}
      label="Round to whole dollars"
      hint="Summaries drop the cents, like the ATO’s form"
      value={isRunning ? pendingValue : storedValue}
      onChange={saveValue}
    />
  );
}
