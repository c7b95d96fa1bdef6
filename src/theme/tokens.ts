import type { TextStyle, ViewStyle } from 'react-native';

export const LIGHT_PALETTE = {
  background: '#EEF2F1',
  surface: '#FFFFFF',
  /** Sheets, dialogs and the dragged row. */
  elevatedSurface: '#FFFFFF',
  surfaceVariant: '#E1E8E6',
  outline: '#74827E',
  outlineVariant: '#CBD5D2',
  onSurface: '#1F2A28',
  onSurfaceVariant: '#4A5855',
  primary: '#24685A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#CDEBE1',
  onPrimaryContainer: '#16463C',
  highlight: '#F6E3A1',
  error: '#A5303F',
  pressedLayer: '#24685A24',
  backdrop: '#0C121180',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0C1211',
  surface: '#161F1D',
  elevatedSurface: '#212D2A',
  surfaceVariant: '#212D2A',
  outline: '#7C8C88',
  outlineVariant: '#33423E',
  onSurface: '#E9F0EE',
  onSurfaceVariant: '#A9B9B4',
  primary: '#86CDB9',
  onPrimary: '#0B2F27',
  primaryContainer: '#214239',
  onPrimaryContainer: '#BFEBDD',
  highlight: '#5A4A14',
  error: '#F2A3AA',
  pressedLayer: '#86CDB924',
  backdrop: '#000000B8',
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADIUS = { thumbnail: 8, control: 16, card: 20, sheet: 28 };

export const TOUCH_TARGET_SIZE = 48;

export const TEXT_STYLES = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  cardTitle: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  bullet: { fontSize: 17, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  button: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  preview: { fontSize: 15, lineHeight: 22 },
  section: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

/** The content column, which is centred on a tablet. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
} satisfies ViewStyle;

export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.24)';

export const COMPLETED_TEXT_STYLE = {
  textDecorationLine: 'line-through',
  opacity: 0.5,
} satisfies TextStyle;
