import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';
import { formatFindingCount, getFindingLink } from './finding-links';
import { FindingTile } from './FindingTile';

/** Shows `findings` before a period is finalised. */
export function FindingsSheet({ period, findings, onFinalise, onDismiss }) {
  const navigation = useNavigation();

  function openLink({ routeName, params }) {
    onDismiss();
    navigation.navigate(routeName, params);
  }

  function finaliseAnyway() {
    onDismiss();
    onFinalise();
  }

  const footer = (
    <>
      <Button
        label="Check first"
        onPress={() => openLink({ routeName: 'Checks', params: { periodId: period.id } })}
      />
      <Button label="Finalise anyway" tone="primary" onPress={finaliseAnyway} />
    </>
  );
  return (
    <Sheet title={formatFindingCount(findings)} onDismiss={onDismiss}>
      <SheetBody footer={footer}>
        {findings.map(finding => (
          <ListRow
            key={finding.id}
            leading={<FindingTile finding={finding} />}
            title={finding.title}
            hasChevron
            onPress={() => openLink(getFindingLink(finding, period))}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}
