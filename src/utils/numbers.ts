import { z } from 'zod';

interface NumberRules {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Appended to the range message, such as `kg`. */
  unit?: string;
}

type NumberParseResult = { isValid: true; value: number } | { isValid: false; message: string };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Digit groups with one repeated separator, then an optional fraction with another: `1,250.5`, `8 000`. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** By fraction digits. On Hermes, each `toLocaleString` call constructs a native formatter. */
const numberFormats: Intl.NumberFormat[] = [];

/** Formats with grouping and without trailing zeros: `1,250`, `68.1`. */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  numberFormats[maximumFractionDigits] ??= new Intl.NumberFormat('en-US', { maximumFractionDigits });
  return numberFormats[maximumFractionDigits].format(roundNumber(value, maximumFractionDigits));
}

/** Formats a change with its sign: `+0.4`, `−0.5`, `0`. */
export function formatSignedNumber(value: number, maximumFractionDigits = 0): string {
  const roundedValue = roundNumber(value, maximumFractionDigits);
  if (roundedValue === 0) return '0';
  return `${roundedValue > 0 ? '+' : '−'}${formatNumber(Math.abs(roundedValue), maximumFractionDigits)}`;
}

/** Formats the initial text of a number field: no grouping, and empty for a missing `value`. */
export function formatNumberInput(value: number | null | undefined, maximumFractionDigits = 1): string {
  return value === null || value === undefined ? '' : String(roundNumber(value, maximumFractionDigits));
}

/** Formats a count with its noun: `1 meal`, `4 meals`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 2)} ${count === 1 ? singular : plural}`;
}

/** `300 KB`, `42 MB` or `1.2 GB`, in the decimal units that phones use. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Math.round(sizeBytes / 1e6);
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}

/** Null for an empty `values`. */
export function findMean(values: readonly number[]): number | null {
  return values.length > 0 ? values.reduce((sum, value) => sum + value, 0) / values.length : null;
}

export function roundNumber(value: number, fractionDigits = 0): number {
  const scale = 10 ** fractionDigits;
  // Adding 0 normalizes -0 to 0.
  return Math.round(value * scale) / scale + 0;
}

/**
 * Parses a non-negative number with either decimal separator and optional digit grouping.
 * `8,000` can mean 8 or 8000, so `rules` select the interpretation; if both satisfy them, `text` is rejected.
 */
export function parseNumberInput(text: string, rules: NumberRules): NumberParseResult {
  const interpretations = listInterpretations(text.trim(), rules);
  if (interpretations.length === 0) return { isValid: false, message: 'Enter a number.' };

  const [value, alternative] = interpretations.filter((number) => number >= rules.min && number <= rules.max);
  if (value === undefined) {
    const range = `${formatNumber(rules.min, 2)} to ${formatNumber(rules.max, 2)}`;
    return { isValid: false, message: `Enter ${range}${rules.unit ? ` ${rules.unit}` : ''}.` };
  }
  if (alternative !== undefined) {
    return { isValid: false, message: `Do you mean ${value} or ${roundNumber(alternative, 2)}?` };
  }
  if (rules.isInteger && !Number.isInteger(value))
    return { isValid: false, message: 'Enter a whole number.' };
  return { isValid: true, value };
}

function listInterpretations(text: string, { isInteger }: NumberRules): number[] {
  const [, integerDigits, , fractionDigits = '0'] = GROUPED_PATTERN.exec(text) ?? [];
  const grouped = integerDigits ? [Number(`${integerDigits.replace(/\D/g, '')}.${fractionDigits}`)] : [];
  if (isInteger && grouped.length > 0) return grouped;
  return DECIMAL_PATTERN.test(text) ? [...grouped, Number(text.replace(',', '.'))] : grouped;
}

/** A form schema whose input is the text of a number field and whose output is the parsed number. */
export function createNumberSchema(rules: NumberRules) {
  return z.string().transform((text, context) => parseFieldText(text, rules, context));
}

/** The limits that the API declares for a number, read from its generated schema. */
export function getNumberRange({ minValue, maxValue }: z.ZodNumber) {
  return { min: minValue ?? 0, max: maxValue ?? Infinity };
}

/** A form schema for a whole number within the limits of the generated `schema`. */
export function createIntegerSchema(schema: z.ZodNumber, unit?: string) {
  return createNumberSchema({ ...getNumberRange(schema), isInteger: true, unit });
}

/** Like `createNumberSchema`, but blank text yields `null`. */
export function createOptionalNumberSchema(rules: NumberRules) {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : parseFieldText(text, rules, context)));
}

function parseFieldText(text: string, rules: NumberRules, context: z.RefinementCtx): number {
  const result = parseNumberInput(text, rules);
  if (result.isValid) return result.value;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
}
