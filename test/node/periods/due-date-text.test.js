import { describeDueDate, describeTimeUntilDue } from '../../../src/lib/periods/due-date-text';

test.each([
  ['2027-01-21', '2027-01-08', 'Due Thu 21 Jan'],
  ['2027-01-21', '2027-01-21', 'Due Thu 21 Jan'],
  ['2027-03-02', '2026-12-08', 'Due Tue 2 Mar 2027'],
  ['2027-01-21', '2027-01-22', 'Due date was 21 Jan'],
  ['2026-10-28', '2027-01-08', 'Due date was 28 Oct 2026'],
])('describes the due date %s on %s as "%s"', (dueDate, today, expectedText) => {
  expect(describeDueDate(dueDate, today)).toBe(expectedText);
});

test.each([
  ['2027-01-08', 'In 13 days'],
  ['2027-01-20', 'Tomorrow'],
  ['2027-01-21', 'Today'],
  ['2027-01-22', 'Date has passed'],
])('describes the time from %s until 21 January as "%s"', (today, expectedText) => {
  expect(describeTimeUntilDue('2027-01-21', today)).toBe(expectedText);
});
