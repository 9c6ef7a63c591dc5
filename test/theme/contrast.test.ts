import { createTint, DARK_THEME, LIGHT_THEME } from '../../src/theme/tokens';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = ['text', 'mutedText', 'accent', 'info', 'warning', 'danger'];
const SURFACES = ['background', 'card', 'inset'];
const FILLS = ['primaryFill', 'destructiveFill', 'heroStart', 'heroEnd'];
const TEXT_ON_SURFACES = TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface]));

/** The channels of #RRGGBB or #RRGGBBAA, from 0 to 1. */
function parseColor(color) {
  return color.match(/\w\w/g).map(hex => parseInt(hex, 16) / 255);
}

function blendColors(translucentChannels, surfaceChannels) {
  const alpha = translucentChannels[3];
  return surfaceChannels.map(
    (value, index) => alpha * translucentChannels[index] + (1 - alpha) * value,
  );
}

/** As WCAG 2 defines it. */
function computeLuminance(channels) {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, surfaceChannels) {
  const luminances = [parseColor(textColor), surfaceChannels].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the known ratio of #767676 on white', () => {
  expect(computeContrast('#767676', parseColor('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (_name, { colors }) => {
  it.each([...TEXT_ON_SURFACES, ...FILLS.map(fill => ['onFill', fill])])(
    'has readable %s on %s',
    (text, surface) => {
      const ratio = computeContrast(colors[text], parseColor(colors[surface]));

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );

  it.each(TEXT_ON_SURFACES)('has readable %s on its own tint over %s', (text, surface) => {
    const tint = blendColors(parseColor(createTint(colors[text])), parseColor(colors[surface]));

    expect(computeContrast(colors[text], tint)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
