import { formatDate } from '../../lib/dates';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { Tile } from '../ui/Tile';

export function ExportSteps({ period }) {
  const steps = [
    { title: 'Open your business account', text: 'On your bank’s website, or in its app' },
    {
      title: 'Choose the dates',
      text: `${formatDate(period.startDate)} to ${formatDate(period.endDate)}`,
    },
    { title: 'Export or download as CSV', text: 'Save the file to this phone' },
  ];
  return (
    <RowSection title="Get the file from your bank">
      {steps.map(({ title, text }, index) => (
        <ListRow
          key={title}
          leading={<Tile text={String(index + 1)} />}
          title={title}
          subtitle={text}
        />
      ))}
    </RowSection>
  );
}
