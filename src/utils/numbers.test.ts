import {
  createOptionalNumberSchema,
  formatCount,
  formatNumber,
  formatSignedNumber,
  parseNumberInput,
} from './numbers';

const WEIGHT_RULES = { min: 30, max: 300, unit: 'kg' };
const STEP_RULES = { min: 0, max: 100_000, isInteger: true };
const GRAM_RULES = { min: 1, max: 5000 };

describe('parseNumberInput', () => {
  it.each(['93,5', '93.5', ' 93.5 ', '93.500'])('parses %j as a decimal', (text) => {
    expect(parseNumberInput(text, WEIGHT_RULES)).toEqual({ isValid: true, value: 93.5 });
  });

  it.each(['8,000', '8.000', '8 000', '8000'])('parses %j as a grouped integer', (text) => {
    expect(parseNumberInput(text, STEP_RULES)).toEqual({ isValid: true, value: 8000 });
  });

  it.each(['1,250.5', '1.250,5'])('parses %j with grouping and a fraction', (text) => {
    expect(parseNumberInput(text, GRAM_RULES)).toEqual({ isValid: true, value: 1250.5 });
  });

  it('rejects text whose two interpretations are both in range', () => {
    expect(parseNumberInput('1,250', GRAM_RULES)).toEqual({
      isValid: false,
      message: 'Do you mean 1250 or 1.25?',
    });
  });

  it('names the range and the unit for an out-of-range value', () => {
    expect(parseNumberInput('12', WEIGHT_RULES)).toEqual({ isValid: false, message: 'Enter 30 to 300 kg.' });
  });

  it('rejects a fraction in an integer field', () => {
    expect(parseNumberInput('8.5', STEP_RULES)).toEqual({ isValid: false, message: 'Enter a whole number.' });
  });

  it.each(['', ' ', '.', 'abc', '-70', '7e1', '0x46', '7.0.1', '1,000,00'])('rejects %j', (text) => {
    expect(parseNumberInput(text, WEIGHT_RULES)).toEqual({ isValid: false, message: 'Enter a number.' });
  });
});

describe('createOptionalNumberSchema', () => {
  it('outputs null for blank text', () => {
    expect(createOptionalNumberSchema(WEIGHT_RULES).parse(' ')).toBeNull();
  });
});

describe('number formatting', () => {
  it('groups digits and drops trailing zeros', () => {
    expect(formatNumber(1250.04, 1)).toBe('1,250');
  });

  it.each([
    [0.44, '+0.4'],
    [-0.5, '−0.5'],
    [-0.01, '0'],
  ])('formats the change %d as %s', (value, expectedText) => {
    expect(formatSignedNumber(value, 1)).toBe(expectedText);
  });

  it.each([
    [1, '1 meal'],
    [4, '4 meals'],
  ])('formats the count %d as %s', (count, expectedText) => {
    expect(formatCount(count, 'meal')).toBe(expectedText);
  });
});
