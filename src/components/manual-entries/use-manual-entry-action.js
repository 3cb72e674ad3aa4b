import PenLine from 'lucide-react-native/icons/pen-line';
import { useLineActions } from '../lines/use-line-actions';
import { listManualEntryOptions } from './manual-entry-options';

const WORDING_BY_SECTION = {
  gst: { label: 'Correct an earlier BAS', description: 'Add GST that you missed or over-claimed' },
  wages: {
    label: 'Enter payroll totals',
    description: 'From payroll software, or other withholding',
  },
  instalments: {
    label: 'Claim a variation credit',
    description: 'For instalments paid earlier this year',
  },
  fuel: { label: 'Adjust an earlier claim', description: 'Increase or decrease fuel tax credits' },
};

/** Returns `{ label, description, icon, onPress }` of the action that adds a manual entry to `section`. */
export function useManualEntryAction(periodId, section) {
  const { openLineForm } = useLineActions(periodId);
  const initialLine = { label: listManualEntryOptions(section)[0].value };
  return {
    ...WORDING_BY_SECTION[section],
    icon: PenLine,
    onPress: () => openLineForm('manualEntries', { initialLine }),
  };
}
