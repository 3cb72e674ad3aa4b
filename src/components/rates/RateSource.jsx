import Landmark from 'lucide-react-native/icons/landmark';
import { useRateTable } from '../../contexts/ServicesContext';
import { formatRateDates, getSeriesDates } from '../../lib/rates/rate-coverage';
import { Hint } from '../ui/Hint';

/** The ATO publication and the dates of the series at `rateTable[field]`. */
export function RateSource({ field }) {
  const rateTable = useRateTable();
  const dates = formatRateDates(getSeriesDates(rateTable[field]));
  return <Hint icon={Landmark}>{`Source: ${rateTable.sources[field]}.\nCovers ${dates}.`}</Hint>;
}
