import { StyleSheet, type TextStyle } from 'react-native';
import { textScale } from '../utils/device/textScale';

export const color = {
  brand: '#12389E',
  brandDeep: '#0B2670',
  brandSoft: '#E6ECFB',
  onBrand: '#FFFFFF',
  onBrandMuted: '#CFDAF8',
  ink: '#0E1526',
  muted: '#4A5468',
  outline: '#707A8F',
  line: '#D9DEE8',
  ground: '#F1F3F8',
  surface: '#FFFFFF',
  success: '#0A6636',
  successSoft: '#DFF3E7',
  danger: '#AE2018',
  dangerSoft: '#FCE8E6',
  warning: '#5F3C00',
  warningSoft: '#FFF0C7',
  signal: '#FFC933',
  night: '#05080F',
} as const;

export type Color = keyof typeof color;

const styleForEach = <Style extends TextStyle>(styleOf: (value: string) => Style) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(color).map(([name, value]) => [name, styleOf(value)])),
  ) as Record<Color, Style>;

/** Each colour as a style that is made once, and not for every text and chip that is drawn. */
export const inks = styleForEach((value) => ({ color: value }));
export const grounds = styleForEach((value) => ({ backgroundColor: value }));

/** A meaning, as a text colour and the ground that goes behind it. */
export const tones = {
  neutral: { ink: 'muted', ground: 'ground' },
  brand: { ink: 'brand', ground: 'brandSoft' },
  success: { ink: 'success', ground: 'successSoft' },
  warning: { ink: 'warning', ground: 'warningSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  signal: { ink: 'ink', ground: 'signal' },
} as const satisfies Record<string, { ink: Color; ground: Color }>;

export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { sm: 6, md: 10, lg: 20, round: 999 } as const;
export const TOUCH_TARGET = 48;

/** Text that is already large grows less, as it does in the phones' own apps. */
function font(size: number, height: number, fontWeight: TextStyle['fontWeight'], maxScale: number) {
  const scale = Math.min(textScale, maxScale);
  const style = { fontSize: size * scale, lineHeight: height * scale, fontWeight };
  return { ...StyleSheet.create({ style }), maxScale };
}

export const type = {
  display: font(44, 52, '800', 1),
  /** To be read at arm's length. The longest city fits a 320 dp screen. */
  sign: font(34, 40, '800', 1),
  figure: font(28, 34, '800', 1.3),
  title: font(22, 28, '700', 1.3),
  button: font(17, 22, '700', 1.4),
  heading: font(18, 24, '700', 1.8),
  strong: font(16, 22, '700', 2),
  body: font(16, 22, '400', 2),
  label: font(14, 20, '700', 2),
  small: font(14, 20, '400', 2),
  /** Beside something that matters more, which it must not push off a small screen. */
  aside: font(15, 20, '400', 1.3),
  asideStrong: font(15, 20, '700', 1.3),
  caption: font(12, 16, '700', 1.7),
  /** In bars that never scroll away. */
  bar: font(13, 16, '700', 1.15),
};

export type Variant = keyof typeof type;
