import type { Palette } from './palettes';

/** "surfaceRaised" becomes "surface-raised", as in the class `bg-surface-raised`. */
export function toClassSuffix(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function toVariableName(token: string): string {
  return `--color-${toClassSuffix(token)}`;
}

/** Channels are space-separated so that a class can add an opacity, as in `bg-tide/15`. */
export function toCssVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hexColor]) => [
      toVariableName(token),
      [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' '),
    ]),
  );
}
