import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { formatBusinessCount, formatRecordCounts } from '../../lib/backup/record-counts';
import { formatPeriodName } from '../../lib/period-dates';
import { getInitials } from '../../lib/text';
import { Banner } from '../ui/Banner';
import { CardList } from '../ui/CardList';
import { Hint } from '../ui/Hint';
import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';
import { BackupDateCard } from './BackupDateCard';

const LOSS_BANNER = {
  icon: TriangleAlert,
  tone: 'error',
  message: 'Restoring will delete or overwrite some of the records on this phone.',
};
const NO_LOSS_BANNER = {
  icon: CircleCheck,
  tone: 'positive',
  message: 'No entries on this phone will be lost.',
};

function describeBackup({ isIncomplete, isPartial, businesses }) {
  if (isIncomplete) {
    return 'It leaves out a period that couldn’t be read at the time.';
  }
  return isPartial
    ? 'One of several files. Restore the others too.'
    : formatBusinessCount(businesses.length);
}

function describeBusiness(business) {
  const { name, replaces } = business;
  if (!replaces) {
    return formatRecordCounts(business);
  }
  return [
    replaces.name !== name && `Called ${replaces.name} on this phone`,
    `Backup: ${formatRecordCounts(business)}`,
    `This phone: ${formatRecordCounts(replaces)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function listSections(businesses, losses) {
  const lossItems = losses.map(({ period, description }) => ({
    id: `loss/${period.id}`,
    title: `${formatPeriodName(period)} · ${businesses.find(({ id }) => id === period.businessId).replaces.name}`,
    description,
  }));
  return [
    { key: 'lost', title: 'Will be lost', rowType: 'loss', items: lossItems },
    {
      key: 'replaced',
      title: 'Will be replaced',
      items: businesses.filter(({ replaces }) => replaces),
    },
    { key: 'added', title: 'Will be added', items: businesses.filter(({ replaces }) => !replaces) },
  ];
}

function renderRow(item, { rowType }) {
  return rowType === 'loss' ? (
    <ListRow
      leading={<Tile icon={TriangleAlert} tone="error" />}
      title={item.title}
      subtitle={item.description}
    />
  ) : (
    <ListRow
      leading={<Tile text={getInitials(item.name)} />}
      title={item.name}
      subtitle={describeBusiness(item)}
    />
  );
}

/** `preview` comes from `previewRestore`, and `losses` from `listRestoreLosses`. */
export function RestorePreview({ preview, losses }) {
  const { createdAt, businesses, keptBusinessCount, backup } = preview;
  const sections = useMemo(() => listSections(businesses, losses), [businesses, losses]);
  const header = (
    <>
      <BackupDateCard title="Backup made" createdAt={createdAt} caption={describeBackup(backup)} />
      <Banner {...(losses.length > 0 ? LOSS_BANNER : NO_LOSS_BANNER)} />
    </>
  );
  const footer = keptBusinessCount > 0 && (
    <Hint>{`${formatBusinessCount(keptBusinessCount)} on this phone won’t be touched.`}</Hint>
  );
  return <CardList sections={sections} renderRow={renderRow} header={header} footer={footer} />;
}
