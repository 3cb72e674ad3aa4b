import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { describeIncompleteFigures } from '../../lib/tax/summary-notes';
import { Banner } from '../ui/Banner';

/** Names what an incomplete period lacks, and links to the checks. */
export function IncompleteBanner({ period }) {
  const navigation = useNavigation();
  return (
    <Banner
      icon={TriangleAlert}
      tone="warning"
      message={describeIncompleteFigures(period)}
      onPress={() => navigation.navigate('Checks', { periodId: period.id })}
    />
  );
}
