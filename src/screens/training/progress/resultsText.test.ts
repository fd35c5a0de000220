import { formatProjection } from './resultsText';

test.each([
  ['2027-03-10', 'Around early March'],
  ['2027-03-11', 'Around mid-March'],
  ['2027-03-31', 'Around late March'],
  ['2027-08-25', 'Around August'],
  ['2028-01-03', 'Around January 2028'],
])('formats the projectedDate %s as "%s"', (projectedDate, expectedText) => {
  expect(formatProjection(projectedDate, '2027-01-11')).toBe(expectedText);
});
