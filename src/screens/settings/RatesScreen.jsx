import { FuelRates } from '../../components/rates/FuelRates';
import { GstRates } from '../../components/rates/GstRates';
import { MissingRatesBanner } from '../../components/rates/MissingRatesBanner';
import { WithholdingRates } from '../../components/rates/WithholdingRates';
import { Screen } from '../../components/ui/Screen';
import { TabbedBody } from '../../components/ui/TabbedBody';
import { useRateTable } from '../../contexts/ServicesContext';
import { formatDate } from '../../lib/dates';

const TABS = [
  { value: 'fuel', label: 'Fuel', Content: FuelRates },
  { value: 'withholding', label: 'Withholding', Content: WithholdingRates },
  { value: 'gst', label: 'GST', Content: GstRates },
];

export function RatesScreen() {
  const { version, compiledOn } = useRateTable();
  return (
    <Screen title="Rates" subtitle={`Version ${version} · ${formatDate(compiledOn)}`}>
      <TabbedBody tabs={TABS} header={<MissingRatesBanner />} />
    </Screen>
  );
}
