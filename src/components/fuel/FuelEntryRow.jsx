import CarFront from 'lucide-react-native/icons/car-front';
import Tractor from 'lucide-react-native/icons/tractor';
import Truck from 'lucide-react-native/icons/truck';
import { formatFuelRate, formatLitres, FUEL_TYPE_NAMES, FUEL_USES } from '../../lib/fuel/fuel-text';
import { formatCents } from '../../lib/money';
import { isFuelRateMissing } from '../../lib/tax/fuel';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';

const ICON_BY_CATEGORY = { heavyOnRoad: Truck, offRoad: Tractor, lightOffRoad: CarFront };

export function FuelEntryRow({ line, ...rowProps }) {
  const isRateMissing = isFuelRateMissing(line);
  const hasMarker = isRateMissing || line.rateOverride !== null;
  return (
    <ListRow
      leading={
        <Tile icon={ICON_BY_CATEGORY[line.category]} tone={isRateMissing ? 'warning' : 'primary'} />
      }
      title={FUEL_USES[line.category].shortName}
      subtitle={`${formatLitres(line.litres)} · ${FUEL_TYPE_NAMES[line.fuelType]}`}
      value={formatCents(line.creditCents)}
      valueBadge={
        hasMarker && <Badge label={isRateMissing ? 'Rate unavailable' : 'Edited'} tone="warning" />
      }
      caption={isRateMissing ? null : formatFuelRate(line.rateCentsPerLitre)}
      {...rowProps}
    />
  );
}
