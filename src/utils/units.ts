import { createNumberSchema, formatNumber, formatSignedNumber, roundNumber } from './numbers';

export type UnitSystem = 'metric' | 'imperial';

const INCHES_PER_FOOT = 12;

/** Values are stored unrounded in the metric unit of their quantity. */
const UNITS = {
  weight: {
    metric: { label: 'kg', metricFactor: 1, fractionDigits: 1 },
    imperial: { label: 'lb', metricFactor: 0.45359237, fractionDigits: 1 },
  },
  height: {
    metric: { label: 'cm', metricFactor: 1, fractionDigits: 0 },
    imperial: { label: 'in', metricFactor: 2.54, fractionDigits: 0 },
  },
  circumference: {
    metric: { label: 'cm', metricFactor: 1, fractionDigits: 1 },
    imperial: { label: 'in', metricFactor: 2.54, fractionDigits: 1 },
  },
  volume: {
    metric: { label: 'ml', metricFactor: 1, fractionDigits: 0 },
    imperial: { label: 'fl oz', metricFactor: 29.5735295625, fractionDigits: 1 },
  },
  foodMass: {
    metric: { label: 'g', metricFactor: 1, fractionDigits: 0 },
    imperial: { label: 'oz', metricFactor: 28.349523125, fractionDigits: 1 },
  },
} as const;

type Quantity = keyof typeof UNITS;

export function getUnitLabel(quantity: Quantity, units: UnitSystem): string {
  return UNITS[quantity][units].label;
}

export function convertToMetric(quantity: Quantity, value: number, units: UnitSystem): number {
  return value * UNITS[quantity][units].metricFactor;
}

export function convertFromMetric(quantity: Quantity, metricValue: number, units: UnitSystem): number {
  return metricValue / UNITS[quantity][units].metricFactor;
}

/** A form schema that reads text in `units` and outputs the metric value. `metricRange` is inclusive. */
export function createQuantitySchema(
  quantity: Quantity,
  units: UnitSystem,
  metricRange: { min: number; max: number },
) {
  const { label, metricFactor, fractionDigits } = UNITS[quantity][units];
  const scale = 10 ** fractionDigits;
  return createNumberSchema({
    min: Math.ceil((metricRange.min / metricFactor) * scale) / scale,
    max: Math.floor((metricRange.max / metricFactor) * scale) / scale,
    unit: label,
    // Milliliter values are integers, so `2,000` is unambiguous.
    isInteger: quantity === 'volume' && units === 'metric',
  }).transform((value) => convertToMetric(quantity, value, units));
}

export function formatQuantity(quantity: Quantity, metricValue: number, units: UnitSystem): string {
  const { label, fractionDigits } = UNITS[quantity][units];
  return `${formatNumber(convertFromMetric(quantity, metricValue, units), fractionDigits)} ${label}`;
}

export function formatWeight(weightKg: number, units: UnitSystem): string {
  return formatQuantity('weight', weightKg, units);
}

/** A load in `units`: 2 fraction digits for a value entered in them (1.25), 1 for a converted value. */
export function roundLoad(loadKg: number, units: UnitSystem): number {
  const load = convertFromMetric('weight', loadKg, units);
  const isConverted = roundNumber(load, 3) !== roundNumber(load, 6);
  return roundNumber(load, isConverted ? 1 : 2);
}

export function formatLoad(loadKg: number, units: UnitSystem): string {
  return `${formatNumber(roundLoad(loadKg, units), 2)} ${getUnitLabel('weight', units)}`;
}

export function formatWeightChange(changeKg: number, units: UnitSystem): string {
  return `${formatSignedNumber(convertFromMetric('weight', changeKg, units), 1)} ${getUnitLabel('weight', units)}`;
}

export function formatVolume(volumeMl: number, units: UnitSystem): string {
  return formatQuantity('volume', volumeMl, units);
}

/**
 * A height that was entered in inches keeps its fraction; any other rounds to half an inch.
 * Rounding precedes the division, so that `inches` is never 12.
 */
export function convertToFeetAndInches(heightCm: number): { feet: number; inches: number } {
  const exactInches = roundNumber(convertFromMetric('height', heightCm, 'imperial'), 6);
  const isEnteredInInches = exactInches === roundNumber(exactInches, 2);
  const totalInches = isEnteredInInches ? exactInches : Math.round(exactInches * 2) / 2;
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundNumber(totalInches % INCHES_PER_FOOT, 2),
  };
}

export function convertFromFeetAndInches(feet: number, inches: number): number {
  return convertToMetric('height', feet * INCHES_PER_FOOT + inches, 'imperial');
}

export function formatHeight(heightCm: number, units: UnitSystem): string {
  if (units === 'metric') return formatQuantity('height', heightCm, units);
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return `${feet} ft ${inches} in`;
}

/** `35 min`, `8h`, `7h 20m`. */
export function formatDuration(durationMinutes: number): string {
  const totalMinutes = Math.round(durationMinutes);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** A playback position or countdown: `0:14`, `35:00`. */
export function formatTimer(durationSeconds: number): string {
  const totalSeconds = Math.floor(durationSeconds);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
