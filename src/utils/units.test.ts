import { formatNumberInput } from './numbers';
import {
  convertFromFeetAndInches,
  convertFromMetric,
  convertToMetric,
  createQuantitySchema,
  formatDuration,
  formatHeight,
  formatTimer,
  formatVolume,
  formatWeight,
} from './units';

const poundSchema = createQuantitySchema('weight', 'imperial', { min: 30, max: 300 });

describe('weight', () => {
  it('keeps 233 lb after ten edit and save cycles', () => {
    let weightKg = poundSchema.parse('233');
    for (let cycle = 0; cycle < 10; cycle += 1) {
      weightKg = poundSchema.parse(formatNumberInput(convertFromMetric('weight', weightKg, 'imperial')));
    }

    expect(formatWeight(weightKg, 'imperial')).toBe('233 lb');
  });

  it("states the range in the user's units", () => {
    expect(poundSchema.safeParse('20').error?.issues[0]?.message).toBe('Enter 66.2 to 661.3 lb.');
  });
});

describe('volume', () => {
  it('sums four 16 fl oz glasses to a 64 fl oz goal', () => {
    const glassMl = convertToMetric('volume', 16, 'imperial');

    expect(glassMl + glassMl + glassMl + glassMl).toBeGreaterThanOrEqual(
      convertToMetric('volume', 64, 'imperial'),
    );
  });

  it.each(['2,000', '2.000'])('reads %s as 2000 ml', (text) => {
    expect(createQuantitySchema('volume', 'metric', { min: 0, max: 10_000 }).parse(text)).toBe(2000);
  });

  it('formats milliliters with grouping', () => {
    expect(formatVolume(1250, 'metric')).toBe('1,250 ml');
  });
});

describe('formatHeight', () => {
  it('carries 12 rounded inches into the feet', () => {
    expect(formatHeight(182.5, 'imperial')).toBe('6 ft 0 in');
  });

  it.each([4.5, 4.25, 11.9])('reads back 5 ft %d in as entered', (inches) => {
    expect(formatHeight(convertFromFeetAndInches(5, inches), 'imperial')).toBe(`5 ft ${inches} in`);
  });

  it('rounds a height entered in centimeters to half an inch', () => {
    expect(formatHeight(170, 'imperial')).toBe('5 ft 7 in');
  });

  it('rounds centimeters', () => {
    expect(formatHeight(165.1, 'metric')).toBe('165 cm');
  });
});

describe('durations', () => {
  it.each([
    [35, '35 min'],
    [440, '7h 20m'],
    [479.6, '8h'],
  ])('formats %d minutes as %s', (durationMinutes, expectedText) => {
    expect(formatDuration(durationMinutes)).toBe(expectedText);
  });

  it('pads the seconds of a timer', () => {
    expect(formatTimer(65.9)).toBe('1:05');
  });
});
