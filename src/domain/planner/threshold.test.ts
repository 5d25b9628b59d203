import fc from 'fast-check';

import { formatThreshold, parseThreshold, stepThreshold, toggleSign } from './threshold';

describe('parseThreshold', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['-0.5', -0.5],
    ['−0,5', -0.5],
    [' - 2 ', -2],
    ['+.25', 0.25],
    ['3.', 3],
    ['-0', 0],
    ['1.5 M', 1.5],
  ])('reads %j as %d', (text, threshold) => {
    expect(parseThreshold(text, 'm')).toEqual({ isValid: true, threshold });
  });

  it('converts feet to meters', () => {
    expect(parseThreshold('10', 'ft').threshold).toBeCloseTo(3.048, 5);
  });

  it('converts meters per second to knots', () => {
    expect(parseThreshold('1', 'm/s').threshold).toBeCloseTo(3600 / 1852, 4);
  });

  it.each([
    ['', 'ft', 'Enter a number, such as 1.5.'],
    ['-', 'ft', 'Enter a number, such as 1.5.'],
    ['1.2.3', 'ft', 'Enter a number, such as 1.5.'],
    ['1 5', 'ft', 'Enter a number, such as 1.5.'],
    ['1e2', 'ft', 'Enter a number, such as 1.5.'],
    ['1,000', 'ft', 'Use at most two decimals.'],
    ['2 m', 'ft', 'Enter the value in ft.'],
    ['101', 'ft', 'Enter a value from -100 to 100 ft.'],
    ['-0.5', 'kn', 'Enter a value from 0.05 to 20 kn.'],
    ['0', 'm/s', 'Enter a value from 0.02 to 10 m/s.'],
  ])('refuses %j in %s', (text, unit, message) => {
    expect(parseThreshold(text, unit)).toEqual({ isValid: false, message });
  });

  it('yields a finite number or a message for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789-+., e') }), (text) => {
        const result = parseThreshold(text, 'ft');
        expect(result.isValid ? Number.isFinite(result.threshold) : !!result.message).toBe(true);
      }),
    );
  });
});

describe('formatThreshold', () => {
  it('shows the number that was typed, in every unit and with either separator', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 5, max: 1000 }),
        fc.constantFrom('ft', 'm', 'kn', 'm/s'),
        fc.constantFrom('.', ','),
        (hundredths, unit, separator) => {
          const text = String(hundredths / 100).replace('.', separator);
          const { threshold } = parseThreshold(text, unit);
          expect(Number(formatThreshold(threshold, unit))).toBe(hundredths / 100);
        },
      ),
    );
  });

  it('shows 1.5 ft as 0.46 m after a change of units', () => {
    expect(formatThreshold(parseThreshold('1.5', 'ft').threshold, 'm')).toBe('0.46');
  });

  it('shows no negative zero', () => {
    expect(formatThreshold(-0.001, 'm')).toBe('0.0');
  });
});

describe('stepThreshold', () => {
  it.each([
    ['0', 'ft', 1, '0.5'],
    ['0', 'ft', -1, '-0.5'],
    ['1.2', 'ft', 1, '1.5'],
    ['1.2', 'ft', -1, '1.0'],
    ['0.3', 'm', 1, '0.4'],
    ['0.1', 'kn', -1, '0.05'],
    ['100', 'ft', 1, '100.0'],
  ])('steps %s %s by %d to %s', (text, unit, direction, expected) => {
    const { threshold } = parseThreshold(text, unit);
    expect(formatThreshold(stepThreshold(threshold, unit, direction), unit)).toBe(expected);
  });
});

describe('toggleSign', () => {
  it.each([
    ['0.5', '-0.5'],
    ['-0,5', '0,5'],
    ['+2', '-2'],
    ['', '-'],
  ])('turns %j into %j', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});
