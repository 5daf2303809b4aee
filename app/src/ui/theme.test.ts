import { darkTheme, lightTheme } from './theme';

// The formulas and minimum ratios are those of WCAG 2.2, level AA.
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(foreground: string, background: string) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelow(minContrast: number, foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => computeContrast(foreground, background) < minContrast)
      .map((background) => `${foreground} on ${background}`),
  );
}

test('the contrast check separates the two greys on either side of the AA limit', () => {
  expect(findPairsBelow(4.5, ['#767676', '#777777'], ['#FFFFFF'])).toEqual(['#777777 on #FFFFFF']);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  const backgrounds = [colors.background, colors.surface, colors.fill];
  const toneColors = Object.values(tones).map((tone) => tone.color);

  test('every text colour has a contrast of 4.5 on every background and tint', () => {
    const tints = Object.values(tones).map((tone) => tone.tint);
    expect(
      findPairsBelow(4.5, [colors.text, colors.muted, ...toneColors], [...backgrounds, ...tints]),
    ).toEqual([]);
  });

  test('the label of a filled button has a contrast of 4.5', () => {
    expect(findPairsBelow(4.5, [colors.onTone], toneColors)).toEqual([]);
  });

  test('field outlines, dots and bars have a contrast of 3', () => {
    const graphics = Object.values(tones).map((tone) => tone.graphic);
    expect(findPairsBelow(3, [colors.outline, ...graphics], [colors.background, colors.surface])).toEqual([]);
  });
});
