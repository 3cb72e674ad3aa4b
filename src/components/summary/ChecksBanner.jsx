import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { usePeriodLines } from '../../contexts/use-period-lines';
import { Banner } from '../ui/Banner';
import { formatFindingCount } from './finding-links';
import { useFindings } from './use-findings';

function getBannerProps(findings) {
  if (!findings) {
    return { icon: ListChecks, tone: 'neutral', message: 'Check before you lodge' };
  }
  if (findings.length === 0) {
    return { icon: CircleCheck, tone: 'positive', message: 'Nothing to check before you lodge' };
  }
  return { icon: TriangleAlert, tone: 'warning', message: formatFindingCount(findings) };
}

/** Links to the checks. A finalised period shows it only while it has findings. */
export function ChecksBanner({ period }) {
  const navigation = useNavigation();
  const { lines } = usePeriodLines(period.id);
  const { findings } = useFindings(period, lines);
  if (period.status === 'finalised' && !findings?.length) {
    return null;
  }
  return (
    <Banner
      {...getBannerProps(findings)}
      onPress={() => navigation.navigate('Checks', { periodId: period.id })}
    />
  );
}
