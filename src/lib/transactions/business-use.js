import { parseScaledDecimal } from '../decimal';
import { multiplyByRatio } from '../rounding';

const VEHICLE_CATEGORY_IDS = [
  'carPurchase',
  'commercialVehiclePurchase',
  'fuel',
  'vehicleRepairs',
  'vehicleRegistration',
  'equipmentLease',
  'generalInsurance',
];

export function isVehicleCategory(categoryId) {
  return VEHICLE_CATEGORY_IDS.includes(categoryId);
}

/**
 * Returns the business share of two typed distances as a whole percentage, rounded down. Returns
 * null unless both are positive numbers and the total is at least the business distance.
 */
export function calculateDistancePercent(businessDistanceText, totalDistanceText) {
  const businessDistance = parseScaledDecimal(businessDistanceText, 2);
  const totalDistance = parseScaledDecimal(totalDistanceText, 2);
  const isValid =
    businessDistance > 0 &&
    businessDistance <= totalDistance &&
    Number.isSafeInteger(totalDistance * 100);
  return isValid ? multiplyByRatio(businessDistance, 100, totalDistance, 'down') : null;
}
