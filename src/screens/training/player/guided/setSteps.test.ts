import { convertToMetric } from '../../../../utils/units';
import { stepAmount, stepLoad } from './setSteps';

const OWNED_KG = [8, 12, 20];

describe('stepLoad', () => {
  test.each([
    ['12', 1, '20'],
    ['13,5', -1, '12'],
    ['', 1, '8'],
    ['8', -1, ''],
    ['20', 1, undefined],
    ['', -1, undefined],
    ['900', 1, undefined],
  ])('from "%s" in direction %i gives %p', (text, direction, expectedText) => {
    expect(stepLoad({ text, units: 'metric' }, direction, OWNED_KG)?.load.text).toBe(expectedText);
  });

  test('shows owned pound weights without rounding error', () => {
    const ownedKg = [10, 15].map((pounds) => convertToMetric('weight', pounds, 'imperial'));

    expect(stepLoad({ text: '10', units: 'imperial' }, 1, ownedKg).load.text).toBe('15');
  });

  test("uses the units' default step without owned weights", () => {
    expect(stepLoad({ text: '25', units: 'imperial' }, 1, []).load.text).toBe('30');
  });
});

describe('stepAmount', () => {
  test('steps seconds by 5', () => {
    expect(stepAmount('30', 1, 'seconds')).toEqual({ repsText: '35' });
  });

  test.each([
    ['', '1'],
    ['0', '1'],
    ['99999', undefined],
  ])('an increase of the invalid "%s" gives %p', (repsText, expectedText) => {
    expect(stepAmount(repsText, 1, 'reps')?.repsText).toBe(expectedText);
  });

  test('stops at 1 repetition', () => {
    expect(stepAmount('1', -1, 'reps')).toBeUndefined();
  });
});
