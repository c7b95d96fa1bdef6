import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/theme/tokens';

const SURFACES = ['background', 'surface', 'elevatedSurface', 'surfaceVariant'];
const TEXT_PAIRS = [
  ...['onSurface', 'onSurfaceVariant', 'primary', 'error'].flatMap(text =>
    SURFACES.map(surface => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSurface', 'primaryContainer'],
  ['onSurface', 'highlight'],
];

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_, palette) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (text, surface) => {
    const luminances = [text, surface].map(
      name => getLuminance(palette[name]) + 0.05,
    );

    expect(
      Math.max(...luminances) / Math.min(...luminances),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
