// `generateTransactions` takes templates in turn, and picks a description and an amount from each.

function definePurchase(categoryId, minCents, maxCents, descriptions) {
  return { kind: 'purchase', categoryId, minCents, maxCents, descriptions };
}

function defineSale(categoryId, minCents, maxCents, descriptions) {
  return { kind: 'sale', categoryId, minCents, maxCents, descriptions };
}

export const JOINERY_TEMPLATES = [
  defineSale('salesTaxable', 3_500_00, 14_000_00, ['Kitchen fit-out', 'Shop counter', 'Staircase']),
  definePurchase('tradingStock', 900_00, 4_800_00, ['Hardwood boards', 'Plywood', 'Benchtops']),
  definePurchase('fuel', 90_00, 400_00, ['Diesel']),
  defineSale('salesTaxable', 600_00, 3_900_00, ['Wardrobe', 'Vanity unit', 'Bookshelves']),
  definePurchase('tradingStock', 60_00, 720_00, ['Hinges and runners', 'Lacquer', 'Handles']),
  definePurchase('equipment', 45_00, 980_00, ['Router bits', 'Saw blades', 'Clamps']),
];

export const HAULAGE_TEMPLATES = [
  defineSale('salesTaxable', 7_000_00, 14_000_00, ['Grain cartage', 'Linehaul to Dubbo']),
  definePurchase('fuel', 1_900_00, 3_200_00, ['Diesel']),
  defineSale('salesTaxable', 2_400_00, 7_500_00, ['Gravel delivery', 'Pallet freight']),
  definePurchase('vehicleRepairs', 380_00, 2_400_00, ['Truck service', 'Tyres', 'Brake repairs']),
  definePurchase('tollsParking', 60_00, 240_00, ['Motorway tolls']),
];

export const STUDIO_TEMPLATES = [
  {
    ...defineSale('exportServices', 2_800_00, 6_500_00, ['Branding, Auckland', 'Website, Tokyo']),
    gstStatus: 'gstFree',
  },
  definePurchase('tradingStock', 80_00, 420_00, ['Print proofs', 'Paper samples']),
  defineSale('salesTaxable', 900_00, 2_200_00, ['Logo design', 'Menu design', 'Wine label']),
  definePurchase('postageFreight', 18_00, 65_00, ['Courier', 'Postage']),
];
