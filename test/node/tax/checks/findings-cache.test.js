import { loadFindings } from '../../../../src/lib/tax/checks/findings-cache';
import { buildPeriodRecords } from '../../../builders';

function buildCheckInput() {
  const { period, ...lines } = buildPeriodRecords();
  return { period, lines, previousPeriod: null };
}

test('reuses the findings after a label is copied', () => {
  const input = buildCheckInput();
  const findings = loadFindings(input);

  const period = { ...input.period, copiedLabels: { G1: '0' } };

  expect(loadFindings({ ...input, period })).toBe(findings);
});

test('runs the checks again after the instalment changes', () => {
  const input = buildCheckInput();
  loadFindings(input);

  const period = { ...input.period, instalmentMethod: 'amount' };

  expect(loadFindings({ ...input, period })).toMatchObject([{ kind: 'missingInstalmentFigures' }]);
});
