import { formatNumber } from '../decimal';

export const FUEL_TYPE_NAMES = { diesel: 'Diesel', petrol: 'Petrol' };

/** The wording of each fuel entry `category`. */
export const FUEL_USES = {
  heavyOnRoad: {
    name: 'Heavy vehicle on public roads',
    shortName: 'Heavy vehicle',
    hint: 'Trucks and buses over 4.5 tonnes gross vehicle mass.',
  },
  offRoad: {
    name: 'Machinery and off-road use',
    shortName: 'Machinery, off-road',
    hint: 'Generators, mowers, diggers, and trucks off public roads.',
  },
  lightOffRoad: {
    name: 'Light vehicle off public roads',
    shortName: 'Light vehicle, off-road',
    hint: 'Only the litres used on private roads, farms or work sites.',
  },
};

export function formatLitres(litres) {
  return `${formatNumber(litres)} L`;
}

export function formatFuelRate(centsPerLitre) {
  return `${centsPerLitre}c/L`;
}
