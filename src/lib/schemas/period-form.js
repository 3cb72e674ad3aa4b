import { z } from 'zod/v3';
import {
  areRangesOverlapping,
  formatPeriodName,
  getFinancialYearStart,
  getRangeCycle,
  getRangeForDate,
} from '../period-dates';
import { cycleSchema, gstBasisSchema } from './record-schemas';

function describeConflict(range, otherPeriod) {
  const otherName = formatPeriodName(otherPeriod);
  return getRangeCycle(range) === getRangeCycle(otherPeriod)
    ? `You already have ${otherName}. Choose another period.`
    : `This overlaps ${otherName}, which you already have. Choose another period.`;
}

/** Gives the period's dates, basis and withholding cycle. It must overlap none of `otherPeriods`. */
export function createPeriodFormSchema(otherPeriods) {
  return z
    .object({
      cycle: cycleSchema,
      startDate: z.string(),
      gstBasis: gstBasisSchema,
      withholdingCycle: cycleSchema,
    })
    .transform(({ cycle, startDate, ...reportingFields }, context) => {
      const range = getRangeForDate(startDate, cycle);
      const otherPeriod = otherPeriods.find(period => areRangesOverlapping(period, range));
      if (otherPeriod) {
        const message = describeConflict(range, otherPeriod);
        context.addIssue({ code: 'custom', path: ['startDate'], message });
      }
      return { ...range, ...reportingFields };
    });
}

export function toPeriodFormValues({ startDate, endDate, gstBasis, withholdingCycle }) {
  return {
    cycle: getRangeCycle({ startDate, endDate }),
    financialYear: String(getFinancialYearStart(startDate)),
    startDate,
    gstBasis,
    withholdingCycle,
  };
}
