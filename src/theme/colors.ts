import type { ColorName } from '@daymark/domain';

const INK = '#11191C';
const MINT = '#3BE0A6';

const lightColors = {
  page: '#EEF2F3',
  card: '#FFFFFF',
  input: '#F3F6F7',
  text: INK,
  textSecondary: '#4A575D',
  textTertiary: '#627076',
  separator: '#DCE2E5',
  outline: '#7C8A90',
  accent: MINT,
  onAccent: INK,
  /** Mint alone is too light to outline a control on white. */
  accentOutline: INK,
  accentTint: '#D2F8EA',
  accentText: '#066646',
  primary: INK,
  onPrimary: '#FFFFFF',
  primaryIcon: MINT,
  danger: '#BC1A0C',
  onDanger: '#FFFFFF',
  star: '#B87600',
  segmentTrack: '#DFE5E8',
  segmentThumb: '#FFFFFF',
  switchThumb: '#FFFFFF',
  toast: INK,
  onToast: '#FFFFFF',
  toastAction: MINT,
  backdrop: 'rgba(17, 25, 28, 0.45)',
  shadow: 'rgba(17, 25, 28, 0.22)',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

const darkColors: Colors = {
  page: '#0D1315',
  card: '#182023',
  input: '#222C30',
  text: '#F2F6F5',
  textSecondary: '#B0BCC0',
  textTertiary: '#92A0A5',
  separator: '#2D383D',
  outline: '#75848A',
  accent: MINT,
  onAccent: INK,
  accentOutline: MINT,
  accentTint: '#123B2E',
  accentText: '#5CE8B6',
  primary: MINT,
  onPrimary: INK,
  primaryIcon: INK,
  danger: '#FF8277',
  onDanger: INK,
  star: '#FFC24D',
  segmentTrack: '#222C30',
  segmentThumb: '#3A474D',
  switchThumb: '#FFFFFF',
  toast: '#303C41',
  onToast: '#F2F6F5',
  toastAction: '#5CE8B6',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export interface Swatch {
  /** A background. */
  tint: string;
  /** Text on `tint`, a card or the page. */
  text: string;
  /** A dot or a bar. */
  mark: string;
}

const lightPalette: Record<ColorName, Swatch> = {
  amber: { tint: '#FFEBC4', text: '#6A4300', mark: '#B87600' },
  teal: { tint: '#CDEFEA', text: '#07504B', mark: '#0C8A80' },
  blue: { tint: '#DBE5FF', text: '#1B3C90', mark: '#3F6FE4' },
  coral: { tint: '#FFE0D5', text: '#85290F', mark: '#D5512A' },
  green: { tint: '#DCF2D1', text: '#1F5216', mark: '#3F8F26' },
  rose: { tint: '#FFDCE9', text: '#861B4B', mark: '#D13D79' },
  violet: { tint: '#E9E0FF', text: '#4A2A8C', mark: '#7C55DB' },
  slate: { tint: '#DFE5E8', text: INK, mark: '#66757C' },
};

const darkPalette: Record<ColorName, Swatch> = {
  amber: { tint: '#3A2A08', text: '#FFD07A', mark: '#FFD07A' },
  teal: { tint: '#0B332F', text: '#8FE3DA', mark: '#8FE3DA' },
  blue: { tint: '#1A2A5C', text: '#B6CAFF', mark: '#B6CAFF' },
  coral: { tint: '#4A2012', text: '#FFC1AA', mark: '#FFC1AA' },
  green: { tint: '#1B3A12', text: '#B2E59C', mark: '#B2E59C' },
  rose: { tint: '#42142A', text: '#FFB4D0', mark: '#FFB4D0' },
  violet: { tint: '#2E2058', text: '#CDB8FF', mark: '#CDB8FF' },
  slate: { tint: '#2A3438', text: '#F2F6F5', mark: '#F2F6F5' },
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The values of the colour names that projects, categories and labels store. */
  palette: Record<ColorName, Swatch>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, palette: lightPalette };
export const darkTheme: Theme = { isDark: true, colors: darkColors, palette: darkPalette };
