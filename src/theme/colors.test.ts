import { COLOR_NAMES } from '@daymark/domain';

import { type ColorRole, darkTheme, lightTheme } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = Number.parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function pairWithSurfaces(roles: ColorRole[]): [ColorRole, ColorRole][] {
  const surfaces: ColorRole[] = ['page', 'card', 'input'];
  return roles.flatMap((role) => surfaces.map((surface): [ColorRole, ColorRole] => [role, surface]));
}

it('measures black on white as 21 to 1', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, palette }) => {
  it.each<[ColorRole, ColorRole]>([
    ...pairWithSurfaces(['text', 'textSecondary', 'textTertiary', 'accentText', 'danger']),
    ['accentText', 'accentTint'],
    ['onAccent', 'accent'],
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
    ['onToast', 'toast'],
    ['toastAction', 'toast'],
    ['textSecondary', 'segmentTrack'],
    ['text', 'segmentThumb'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each<[ColorRole, ColorRole]>([
    ...pairWithSurfaces(['outline', 'accentOutline', 'star']),
    ['primaryIcon', 'primary'],
  ])('has a visible %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  it.each(COLOR_NAMES)('has readable %s text on its tint and on a card', (colorName) => {
    const { text, tint } = palette[colorName];

    expect(Math.min(getContrast(text, tint), getContrast(text, colors.card))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(COLOR_NAMES)('has a visible %s mark on the page', (colorName) => {
    expect(getContrast(palette[colorName].mark, colors.page)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
