import { formatDate } from '../../lib/dates';
import { StepSection } from '../ui/StepSection';

export function ExportSteps({ period }) {
  const steps = [
    { title: 'Open your business account', text: 'On your bank’s website, or in its app' },
    {
      title: 'Choose the dates',
      text: `${formatDate(period.startDate)} to ${formatDate(period.endDate)}`,
    },
    { title: 'Export or download as CSV', text: 'Save the file to this phone' },
  ];
  return <StepSection title="Get the file from your bank" steps={steps} />;
}
