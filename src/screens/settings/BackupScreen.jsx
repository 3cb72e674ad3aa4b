import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { BackupBusinessSheet } from '../../components/backup/BackupBusinessSheet';
import { BackupDateCard } from '../../components/backup/BackupDateCard';
import { SplitBackupSheet } from '../../components/backup/SplitBackupSheet';
import { useBackup } from '../../components/backup/use-backup';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { RowCard } from '../../components/ui/Card';
import { Hint } from '../../components/ui/Hint';
import { LinkRow } from '../../components/ui/LinkRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useBusinesses, useSettings } from '../../contexts/RecordsContext';

function describeBackupStatus(hasBusinesses, lastBackupAt) {
  if (!hasBusinesses) {
    return 'There’s nothing to back up until you add a business.';
  }
  return lastBackupAt === null
    ? 'If you lose this phone, only a backup file can bring your records back.'
    : 'Tallyroo made the file, but can’t tell whether you saved it. Check that you have it.';
}

export function BackupScreen({ navigation }) {
  const { lastBackupAt } = useSettings();
  const hasBusinesses = useBusinesses().length > 0;
  const { startBackup, isBackingUp, splitBackup, shareSplitFile, closeSplitBackup } = useBackup();
  const [isChoosingBusiness, setIsChoosingBusiness] = useState(false);

  const footer = hasBusinesses && (
    <ActionBar>
      <Button
        label={isBackingUp ? 'Preparing backup' : 'Back up everything'}
        icon={Share}
        isBusy={isBackingUp}
        onPress={() => startBackup()}
      />
    </ActionBar>
  );
  return (
    <Screen title="Back up and restore" footer={footer}>
      <ScrollBody>
        <BackupDateCard
          title="Last full backup"
          createdAt={lastBackupAt}
          caption={describeBackupStatus(hasBusinesses, lastBackupAt)}
        />
        <RowCard>
          {hasBusinesses && (
            <LinkRow
              icon={Store}
              title="Back up one business"
              subtitle="To send to your bookkeeper or client"
              onPress={() => setIsChoosingBusiness(true)}
            />
          )}
          <LinkRow
            icon={ArchiveRestore}
            title="Restore a backup"
            subtitle="See what will change first"
            onPress={() => navigation.navigate('Restore')}
          />
        </RowCard>
        <Hint icon={Smartphone}>
          Your phone’s own backup leaves Tallyroo out. Save the file off this phone, such as in your
          cloud drive or email.
        </Hint>
        <Hint icon={LockOpen}>Anyone who has the file can read it.</Hint>
      </ScrollBody>
      {isChoosingBusiness && (
        <BackupBusinessSheet
          onSelect={startBackup}
          onDismiss={() => setIsChoosingBusiness(false)}
        />
      )}
      {splitBackup && (
        <SplitBackupSheet
          files={splitBackup.files}
          sharedFiles={splitBackup.sharedFiles}
          onShare={shareSplitFile}
          onDismiss={closeSplitBackup}
        />
      )}
    </Screen>
  );
}
