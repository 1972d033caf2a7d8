import { paletteFor } from './palette';
import { THEME_IDS } from './records';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function luminance(rgb: number[]) {
  const [red, green, blue] = rgb.map((value) => {
    const share = value / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: number[], other: number[]) {
  const [dark, light] = [luminance(one), luminance(other)].sort((left, right) => left - right);
  return (light + 0.05) / (dark + 0.05);
}

function over(translucent: string, ground: string) {
  const opacity = parseInt(translucent.slice(7), 16) / 255;
  return channels(translucent).map(
    (value, index) => value * opacity + channels(ground)[index] * (1 - opacity)
  );
}

test('the measure agrees with the known extremes', () => {
  expect(contrast(channels('#000000'), channels('#ffffff'))).toBeCloseTo(21);
  expect(contrast(channels('#777777'), channels('#ffffff'))).toBeCloseTo(4.48, 2);
});

test('lime buttons are bright lime in light mode too', () => {
  expect(paletteFor('lime', 'light').accentFill).toBe('#a3e635');
});

describe.each(['light', 'dark'] as const)('in %s mode', (mode) => {
  test.each(THEME_IDS)('%s meets WCAG AA as text and as a button', (themeId) => {
    const { page, card, raised, wash, ink, muted, accent, accentFill, onAccent, danger, outline } =
      paletteFor(themeId, mode);
    const pairs = [
      ...[ink, muted, accent].flatMap((text) =>
        [channels(page), channels(card), channels(raised), over(wash, page), over(wash, card)].map(
          (ground) => [text, ground]
        )
      ),
      ...[danger, outline].flatMap((text) =>
        [page, card].map((ground) => [text, channels(ground)])
      ),
      [onAccent, channels(accentFill)],
    ] as [string, number[]][];
    expect(pairs.filter(([text, ground]) => contrast(channels(text), ground) < 4.5)).toEqual([]);
  });

  test('there are ten different accents', () => {
    expect(new Set(THEME_IDS.map((id) => paletteFor(id, mode).accent)).size).toBe(10);
  });
});
