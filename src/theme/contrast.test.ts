import { themeColors, type ColorToken } from './colors';
import { pastels } from './pastels';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

type Rgb = number[];

/** Returns the sRGB channels (0–1) of a #rrggbb or #rrggbbaa colour drawn over `backdrop`. */
function blendColor(hex: string, backdrop: Rgb = [0, 0, 0]): Rgb {
  const channels = (hex.match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16) / 255);
  const alpha = channels[3] ?? 1;
  return backdrop.map((base, index) => (channels[index] ?? 0) * alpha + base * (1 - alpha));
}

function getLuminance(color: Rgb): number {
  const [red = 0, green = 0, blue = 0] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function getContrast(foregroundHex: string, background: Rgb): number {
  const luminances = [getLuminance(blendColor(foregroundHex)), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const backgroundsByTextToken: Partial<Record<ColorToken, ColorToken[]>> = {
  text: ['surface', 'background', 'primaryTint', 'successTint', 'warningTint', 'dangerTint'],
  secondary: ['surface', 'background', 'primaryTint', 'successTint', 'warningTint', 'dangerTint'],
  placeholder: ['surface'],
  accent: ['surface', 'background', 'primaryTint'],
  success: ['surface', 'background', 'successTint'],
  warning: ['surface', 'background', 'warningTint'],
  danger: ['surface', 'background', 'dangerTint'],
  white: ['primary', 'successFill', 'dangerFill', 'badge'],
  primary: ['white'],
  surface: ['text'],
};

const textPairs = Object.entries(backgroundsByTextToken).flatMap(([textToken, backgrounds]) =>
  backgrounds.map((backgroundToken) => [textToken as ColorToken, backgroundToken] as const),
);

it('measures black on white as 21:1', () => {
  expect(getContrast('#000000', blendColor('#ffffff'))).toBeCloseTo(21);
});

describe.each(['light', 'dark'] as const)('the %s scheme', (schemeName) => {
  const colors = themeColors[schemeName];
  const surface = blendColor(colors.surface);

  it.each(textPairs)('has 4.5:1 for %s text on %s', (textToken, backgroundToken) => {
    expect(
      getContrast(colors[textToken], blendColor(colors[backgroundToken])),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['primary', 'successFill'] as const)(
    'has 4.5:1 for white text on an overlay over %s',
    (fillToken) => {
      const background = blendColor(colors.overlay, blendColor(colors[fillToken]));
      expect(getContrast(colors.white, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(Object.entries(pastels[schemeName]))(
    'has 4.5:1 within the %s pastel',
    (_name, pastel) => {
      expect(
        getContrast(pastel.foreground, blendColor(pastel.background, surface)),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it("has 3:1 for a field's border", () => {
    expect(getContrast(colors.inputBorder, surface)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
