import { isValidAbn } from '../../src/lib/abn';
import { buildPeriods } from './build-periods';
import { generateTransactions } from './generate-lines';
import { HAULAGE_TEMPLATES, JOINERY_TEMPLATES, STUDIO_TEMPLATES } from './transaction-templates';

const NAME_PREFIXES = ['Banksia', 'Coolabah', 'Ironbark', 'Jarrah', 'Mallee', 'Waratah'];
const TRADES = [
  { tradeName: 'Cabinets', cycle: 'quarterly', templates: JOINERY_TEMPLATES },
  { tradeName: 'Design', cycle: 'quarterly', templates: STUDIO_TEMPLATES },
  { tradeName: 'Freight', cycle: 'monthly', templates: HAULAGE_TEMPLATES },
  { tradeName: 'Kitchens', cycle: 'quarterly', templates: JOINERY_TEMPLATES },
  { tradeName: 'Signs', cycle: 'quarterly', templates: STUDIO_TEMPLATES },
];

function generateAbn(businessIndex) {
  const identifier = String(111_112_000 + businessIndex);
  const candidates = Array.from({ length: 90 }, (_, index) => `${index + 10}${identifier}`);
  return candidates.find(isValidAbn);
}

function buildClient({ name, cycle, templates }, businessIndex) {
  const isUpToDate = businessIndex % 3 === 2;
  const isNextPeriodUnstarted = cycle === 'quarterly' && businessIndex % 7 === 4;
  const lastDate = isNextPeriodUnstarted ? '2026-09-30' : '2026-12-31';
  return {
    business: { name, cycle, abn: generateAbn(businessIndex) },
    periods: buildPeriods({ cycle, count: 2, lastDate }, ({ range, seed, isLatest }) => ({
      isFinalised: !isLatest || isUpToDate || isNextPeriodUnstarted,
      lines: {
        transactions: generateTransactions({
          range,
          templates,
          count: 12,
          seed: businessIndex * 2 + seed,
        }),
      },
    })),
  };
}

/** Thirty clients, whose latest period is a draft, finalised or not yet started. */
export function buildBookkeeperDemo() {
  const clients = NAME_PREFIXES.flatMap(prefix =>
    TRADES.map(trade => ({ ...trade, name: `${prefix} ${trade.tradeName}` })),
  );
  return clients.map(buildClient);
}
