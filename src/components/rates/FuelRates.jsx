import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { formatDate } from '../../lib/dates';
import { formatFuelRate, FUEL_USES } from '../../lib/fuel/fuel-text';
import { formatRateDates } from '../../lib/rates/rate-coverage';
import { listFuelPeriods } from '../../lib/rates/rate-periods';
import { isRateEffective } from '../../lib/tax/rate-dates';
import { HeroCard, HeroStats } from '../ui/HeroCard';
import { Hint } from '../ui/Hint';
import { RateGrid } from './RateGrid';
import { RateSource } from './RateSource';

const HEAVY_VEHICLE_TITLE = FUEL_USES.heavyOnRoad.shortName;
const OTHER_USES_TITLE = 'Other uses';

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
              { label: HEAVY_VEHICLE_TITLE, value: formatFuelRate(currentPeriod.heavyVehicleRate) },
              { label: OTHER_USES_TITLE, value: formatFuelRate(currentPeriod.otherUseRate) },
            ]}
          />
        </HeroCard>
      )}
      <Hint>
        For a litre of diesel or petrol. A heavy vehicle is over 4.5 tonnes, on public roads. Other
        uses are machinery and off-road driving.
      </Hint>
      <RateGrid
        titles={['Date you got the fuel', HEAVY_VEHICLE_TITLE, OTHER_USES_TITLE]}
        rows={rows}
        columnWidth={58}
      />
      <RateSource field="fuelRates" />
    </>
  );
}
