import { COLORS, getTint, GRADE_COLORS, GRADE_SCRIM_COLOR, TONES } from '@/constants/colors';

const WCAG_AA_RATIO = 4.5;
const SURFACES = ['background', 'sheet', 'surface', 'inset'];
const TEXT_COLORS = ['text', 'textSecondary', 'accent', 'positive', 'caution', 'negative'];

const parseChannels = (hexColor) => hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function blendColors(translucentColor, backgroundColor) {
  const channels = parseChannels(translucentColor);
  const alpha = channels[3];
  return parseChannels(backgroundColor).map(
    (channel, index) => channels[index] * alpha + channel * (1 - alpha),
  );
}

function computeLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, backgroundChannels) {
  const luminances = [parseChannels(textColor), backgroundChannels].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s theme', (_, colors) => {
  describe.each(SURFACES)('on %s', (surface) => {
    test.each(TEXT_COLORS)('%s passes WCAG AA', (textColor) => {
      expect(
        computeContrast(colors[textColor], parseChannels(colors[surface])),
      ).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
    });

    test.each(Object.entries(TONES))('a %s tag passes WCAG AA', (_tone, { text, fill }) => {
      expect(
        computeContrast(colors[text], blendColors(getTint(colors[fill]), colors[surface])),
      ).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
    });
  });

  test('a button label passes WCAG AA', () => {
    expect(
      computeContrast(colors.onAccentFill, parseChannels(colors.accentFill)),
    ).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});

describe.each(Object.entries(GRADE_COLORS))('%s banner', (_, { gradient }) => {
  const textColor = COLORS.dark.onAccentFill;

  test.each(gradient)('text on %s passes WCAG AA', (backgroundColor) => {
    expect(computeContrast(textColor, parseChannels(backgroundColor))).toBeGreaterThanOrEqual(
      WCAG_AA_RATIO,
    );
  });

  test.each(gradient)('a note on %s passes WCAG AA', (backgroundColor) => {
    expect(
      computeContrast(textColor, blendColors(GRADE_SCRIM_COLOR, backgroundColor)),
    ).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});
