import { useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useRecentLines } from '../../contexts/use-recent-lines';
import { formatCents } from '../../lib/money';
import { getInitials } from '../../lib/text';
import { listEmployees, suggestLastPays } from '../../lib/wages/employee-suggestions';
import { SuggestionList } from '../forms/SuggestionList';
import { Tile } from '../ui/Tile';
import { formatPaySettings } from './pay-run-options';

/** The business's earlier employees. A tap sets the form values of `getPrefill(lastPay)`. */
export function EmployeeSuggestions({ businessId, getPrefill }) {
  const { getValues, setValue } = useFormContext();
  const [text, date] = useWatch({ name: ['employeeLabel', 'date'] });
  const [lastPrefill, setLastPrefill] = useState({ employeeLabel: text || null });
  const payRuns = useRecentLines(businessId, 'payRuns');
  const employees = useMemo(() => listEmployees(payRuns), [payRuns]);

  function applyLastPay(lastPay) {
    const prefill = getPrefill(lastPay);
    const { gross, withheldOverride } = getValues();
    const isGrossTyped = gross !== '' && gross !== lastPrefill.gross;
    const changes = isGrossTyped ? { ...prefill, gross, withheldOverride } : prefill;
    Object.entries(changes).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    );
    setLastPrefill(prefill);
    Keyboard.dismiss();
  }

  const chosenLabel = lastPrefill.employeeLabel;
  const suggestions = suggestLastPays(employees, { text, chosenLabel, date }).map(lastPay => ({
    key: lastPay.id,
    title: lastPay.employeeLabel,
    subtitle: `${formatCents(lastPay.gross)} · ${formatPaySettings(lastPay)}`,
    leading: <Tile text={getInitials(lastPay.employeeLabel)} />,
    onPress: () => applyLastPay(lastPay),
  }));
  return <SuggestionList suggestions={suggestions} />;
}
