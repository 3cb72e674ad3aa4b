import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { formatDate } from '../../lib/dates';
import { formatRateDates } from '../../lib/rates/rate-coverage';
import { listFuelPeriods } from '../../lib/rates/rate-periods';
import { isRateEffective } from '../../lib/tax/rate-dates';
import { formatFuelRate } from '../fuel/fuel-options';
import { HeroCard, HeroStats } from '../ui/HeroCard';
import { Hint } from '../ui/Hint';
import { RateGrid } from './RateGrid';
import { RateSource } from './RateSource';

export function FuelRates() {
  const today = useToday();
  const fuelPeriods = listFuelPeriods(useRateTable());
  const currentPeriod = fuelPeriods.find(fuelPeriod => isRateEffective(fuelPeriod, today));
  const rows = fuelPeriods.map(fuelPeriod => ({
    label: formatRateDates(fuelPeriod),
    values: [fuelPeriod.heavyVehicleRate, fuelPeriod.otherUseRate].map(
      rate => `${rate.toFixed(1)}c`,
    ),
    isCurrent: fuelPeriod === currentPeriod,
  }));

  return (
    <>
      {currentPeriod && (
        <HeroCard title="Fuel tax credits" tag={`Until ${formatDate(currentPeriod.to)}`}>
          <HeroStats
            stats={[
              { label: 'Heavy vehicle', value: formatFuelRate(currentPeriod.heavyVehicleRate) },
              { label: 'Other uses', value: formatFuelRate(currentPeriod.otherUseRate) },
            ]}
          />
        </HeroCard>
      )}
      <Hint>
        For a litre of diesel or petrol. A heavy vehicle is over 4.5 tonnes, on public roads. Other
        uses are machinery and off-road driving.
      </Hint>
      <RateGrid
        titles={['Date you got the fuel', 'Heavy vehicle', 'Other uses']}
        rows={rows}
        columnWidth={58}
      />
      <RateSource field="fuelRates" />
    </>
  );
}
