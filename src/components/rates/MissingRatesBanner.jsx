import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { describeMissingRates } from '../../lib/rates/rate-coverage';
import { Banner } from '../ui/Banner';

/** Renders nothing while the rate table covers today. */
export function MissingRatesBanner() {
  const message = describeMissingRates(useRateTable(), useToday());
  return message && <Banner icon={TriangleAlert} tone="warning" message={message} />;
}
