import { expect, test } from '@jest/globals';
import { darkTheme, lightTheme } from '../../src/presentation/theme/theme';

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const value =
      parseInt(hex.slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
    return (
      sum +
      weight *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(pair: string[]): number {
  const levels = pair.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
] as const)(
  'in the %s theme every text colour reaches 4.5:1 on every ground',
  (_, { colors, tones }) => {
    const inks = [
      colors.text,
      colors.primary,
      ...Object.values(tones).map(({ text }) => text),
    ];
    const grounds = [
      colors.page,
      colors.card,
      ...Object.values(tones).map(({ fill }) => fill),
    ];
    const pairs = [
      ...inks.flatMap(ink => grounds.map(ground => [ink, ground])),
      [colors.onPrimary, colors.primary],
      [colors.onGradientMuted, colors.gradientStart],
      [colors.onGradientMuted, colors.gradientEnd],
    ];

    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  },
);
