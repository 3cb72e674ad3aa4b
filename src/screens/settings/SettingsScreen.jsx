import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import Landmark from 'lucide-react-native/icons/landmark';
import { DisclaimerCard } from '../../components/app/DisclaimerCard';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { AboutFooter } from '../../components/settings/AboutFooter';
import { DamagedRecordsCard } from '../../components/settings/DamagedRecordsCard';
import { DeleteAllButton } from '../../components/settings/DeleteAllButton';
import { RoundingSwitch } from '../../components/settings/RoundingSwitch';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowSection } from '../../components/ui/RowSection';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { TabScreen } from '../../components/ui/TabScreen';
import { useSettings } from '../../contexts/RecordsContext';
import { useRateTable } from '../../contexts/ServicesContext';
import { formatDate, toIsoDate } from '../../lib/dates';
import { formatRateDates, getEffectiveDates } from '../../lib/rates/rate-coverage';

function describeLastBackup(lastBackupAt) {
  return lastBackupAt === null
    ? 'No backup yet'
    : `Last backup file made ${formatDate(toIsoDate(lastBackupAt))}`;
}

export function SettingsScreen({ navigation }) {
  const { lastBackupAt } = useSettings();
  const rateTable = useRateTable();
  return (
    <TabScreen title="Settings">
      <ScrollBody>
        <DamagedRecordsCard />
        <RowSection title="Your records">
          <LinkRow
            icon={ArchiveRestore}
            title="Back up and restore"
            subtitle={describeLastBackup(lastBackupAt)}
            onPress={() => navigation.navigate('Backup')}
          />
        </RowSection>
        <RowSection title="Calculations">
          <RoundingSwitch />
          <LinkRow
            icon={Landmark}
            title="Rates"
            subtitle={`Version ${rateTable.version}\n${formatRateDates(getEffectiveDates(rateTable))}`}
            onPress={() => navigation.navigate('Rates')}
          />
        </RowSection>
        <MissingRatesBanner />
        <RowSection title="About">
          <LinkRow
            icon={BookOpen}
            title="Help"
            subtitle="Your first BAS, and every label"
            onPress={() => navigation.navigate('Help')}
          />
        </RowSection>
        <DisclaimerCard />
        <DeleteAllButton onDeleted={() => navigation.navigate('Home')} />
        <AboutFooter />
      </ScrollBody>
    </TabScreen>
  );
}
