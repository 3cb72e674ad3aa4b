import CarFront from 'lucide-react-native/icons/car-front';
import Tractor from 'lucide-react-native/icons/tractor';
import Truck from 'lucide-react-native/icons/truck';
import { formatNumber } from '../../lib/decimal';

export const FUEL_USE_OPTIONS = [
  {
    value: 'heavyOnRoad',
    label: 'Heavy vehicle on public roads',
    shortLabel: 'Heavy vehicle',
    hint: 'Trucks and buses over 4.5 tonnes gross vehicle mass.',
    icon: Truck,
  },
  {
    value: 'offRoad',
    label: 'Machinery and off-road use',
    shortLabel: 'Machinery, off-road',
    hint: 'Generators, mowers, diggers, and trucks off public roads.',
    icon: Tractor,
  },
  {
    value: 'lightOffRoad',
    label: 'Light vehicle off public roads',
    shortLabel: 'Light vehicle, off-road',
    hint: 'Only the litres used on private roads, farms or work sites.',
    icon: CarFront,
  },
];

export const FUEL_TYPE_OPTIONS = [
  { value: 'diesel', label: 'Diesel' },
  { value: 'petrol', label: 'Petrol' },
];

/** Returns undefined while `category` is `''`. */
export function findFuelUseOption(category) {
  return FUEL_USE_OPTIONS.find(({ value }) => value === category);
}

export function getFuelTypeLabel(fuelType) {
  return FUEL_TYPE_OPTIONS.find(({ value }) => value === fuelType).label;
}

export function formatLitres(litres) {
  return `${formatNumber(litres)} L`;
}

export function formatFuelRate(centsPerLitre) {
  return `${centsPerLitre}c/L`;
}
