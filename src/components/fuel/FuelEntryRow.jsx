import { formatCents } from '../../lib/money';
import { isFuelRateMissing } from '../../lib/tax/fuel';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';
import { findFuelUseOption, formatFuelRate, formatLitres, getFuelTypeLabel } from './fuel-options';

export function FuelEntryRow({ line, ...rowProps }) {
  const { icon, shortLabel } = findFuelUseOption(line.category);
  const isRateMissing = isFuelRateMissing(line);
  const hasMarker = isRateMissing || line.rateOverride !== null;
  return (
    <ListRow
      leading={<Tile icon={icon} tone={isRateMissing ? 'warning' : 'primary'} />}
      title={shortLabel}
      subtitle={`${formatLitres(line.litres)} · ${getFuelTypeLabel(line.fuelType)}`}
      value={formatCents(line.creditCents)}
      valueBadge={
        hasMarker && <Badge label={isRateMissing ? 'Rate unavailable' : 'Edited'} tone="warning" />
      }
      caption={isRateMissing ? null : formatFuelRate(line.rateCentsPerLitre)}
      {...rowProps}
    />
  );
}
