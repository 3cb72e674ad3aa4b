import { listEmployees, suggestLastPays } from '../../../src/lib/wages/employee-suggestions';
import { buildPayRun } from '../../builders';

const employees = listEmployees([
  buildPayRun({ employeeLabel: 'Mia', gross: 900_00, date: '2026-10-09' }),
  buildPayRun({ employeeLabel: 'Liam', date: '2026-10-02' }),
  buildPayRun({ employeeLabel: 'mia', gross: 800_00, date: '2026-10-02' }),
]);

function suggestLabels(input) {
  const lastPays = suggestLastPays(employees, { text: '', chosenLabel: null, date: '', ...input });
  return lastPays.map(pay => pay.employeeLabel);
}

test('suggests each employee once', () => {
  expect(suggestLabels()).toEqual(['Mia', 'Liam']);
});

test('takes the newest pay as the last pay', () => {
  expect(employees[0].lastPay.gross).toBe(900_00);
});

test('matches part of a label in any letter case', () => {
  expect(suggestLabels({ text: 'LI' })).toEqual(['Liam']);
});

test('omits an employee who is already paid on the date while nothing is typed', () => {
  expect(suggestLabels({ date: '2026-10-09' })).toEqual(['Liam']);
});

test('lists a matching employee who is already paid on the date last', () => {
  expect(suggestLabels({ text: 'ia', date: '2026-10-09' })).toEqual(['Liam', 'Mia']);
});

test('suggests nothing once a label is chosen', () => {
  expect(suggestLabels({ text: 'Mia', chosenLabel: 'Mia' })).toEqual([]);
});
