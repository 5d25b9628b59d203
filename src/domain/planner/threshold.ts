import { toDisplayUnit, toStoredUnit, type ValueUnit } from '../units';

interface ThresholdScale {
  min: number;
  max: number;
  step: number;
}

/** In display units. */
const SCALES: Record<ValueUnit, ThresholdScale> = {
  ft: { min: -100, max: 100, step: 0.5 },
  m: { min: -30, max: 30, step: 0.1 },
  kn: { min: 0.05, max: 20, step: 0.1 },
  'm/s': { min: 0.02, max: 10, step: 0.05 },
};

/** Captures the sign, the integer digits, the fraction digits and the unit. */
const DECIMAL_PATTERN = /^([-+−–]?)\s*(\d*)(?:[.,](\d*))?\s*(ft|m|kn|m\/s)?$/;

type ThresholdParseResult =
  { isValid: true; threshold: number } | { isValid: false; message: string };

function roundToHundredths(value: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * 100) / 100 + 0;
}

/** "1.5" or "0.46": the second decimal keeps a value that was entered in the other unit exact. */
export function formatThreshold(threshold: number, unit: ValueUnit): string {
  return roundToHundredths(toDisplayUnit(threshold, unit)).toFixed(2).replace(/0$/, '');
}

/** Reads `text` as a number in `unit` and converts it to the stored unit. */
export function parseThreshold(text: string, unit: ValueUnit): ThresholdParseResult {
  const match = DECIMAL_PATTERN.exec(text.trim().toLowerCase());
  const [, sign = '', integerDigits = '', fractionDigits = '', typedUnit = unit] = match ?? [];
  if (integerDigits === '' && fractionDigits === '') {
    return { isValid: false, message: 'Enter a number, such as 1.5.' };
  }
  if (typedUnit !== unit) return { isValid: false, message: `Enter the value in ${unit}.` };
  if (fractionDigits.length > 2) return { isValid: false, message: 'Use at most two decimals.' };

  const magnitude = Number(`0${integerDigits}.${fractionDigits}`);
  const value = sign === '' || sign === '+' ? magnitude : 0 - magnitude;
  const { min, max } = SCALES[unit];
  return value < min || value > max
    ? { isValid: false, message: `Enter a value from ${min} to ${max} ${unit}.` }
    : { isValid: true, threshold: toStoredUnit(value, unit) };
}

/** The next multiple of the unit's step in `direction`, within the unit's limits. */
export function stepThreshold(threshold: number, unit: ValueUnit, direction: 1 | -1): number {
  const { min, max, step } = SCALES[unit];
  const stepCount = roundToHundredths(roundToHundredths(toDisplayUnit(threshold, unit)) / step);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const value = Math.min(max, Math.max(min, roundToHundredths(nextStepCount * step)));
  return toStoredUnit(value, unit);
}

export function toggleSign(text: string): string {
  const magnitudeText = text.trim().replace(/^[-+−–]/, '');
  return /^\s*[-−–]/.test(text) ? magnitudeText : `-${magnitudeText}`;
}
