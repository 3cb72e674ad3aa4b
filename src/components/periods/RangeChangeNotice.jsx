import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { usePeriodLines } from '../../contexts/use-period-lines';
import { describeLinesOutsideRange } from '../../lib/periods/period-change-text';
import { Banner } from '../ui/Banner';

/** Warns when the period has entries dated outside `range`. */
export function RangeChangeNotice({ periodId, range }) {
  const { lines, hasFailed, retryLoad } = usePeriodLines(periodId);
  if (hasFailed) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="error"
        message="Couldn’t check the dates of this period’s entries."
        actionLabel="Try again"
        onPress={retryLoad}
      />
    );
  }
  const message = lines && describeLinesOutsideRange(lines, range);
  return message ? <Banner icon={TriangleAlert} tone="warning" message={message} /> : null;
}
