import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatDate } from '../../lib/dates';
import { getLastCoveredDate } from '../../lib/tax/lookup-date';
import { Banner } from '../ui/Banner';

/** While the form's date is after the last of `rates`, offers to calculate at the last covered date. */
export function TableEndBanner({ rates }) {
  const { setValue } = useFormContext();
  const date = useWatch({ name: 'date' });
  const lastDate = getLastCoveredDate(rates);
  if (date <= lastDate) {
    return null;
  }
  return (
    <Banner
      icon={CalendarClock}
      tone="warning"
      message={`Tallyroo’s rates end on ${formatDate(lastDate)}. Newer ones come with app updates.`}
      actionLabel={`Work it out at ${formatDate(lastDate)}`}
      onPress={() => setValue('date', lastDate)}
    />
  );
}
