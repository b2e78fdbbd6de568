import { fontStack } from './fonts';

export const colors = {
  page: '#FFFBF7',
  card: '#FFFFFF',
  blush: '#FFE5E5',
  petal: '#FFF0F3',
  pink: '#FF9AA2',
  coral: '#FF7B89',
  ink: '#3D2226',
  rose: '#BE2F4B',
  text: '#333333',
  muted: '#6E6666',
  faint: '#A8A0A0',
  mist: '#F3F0EF',
  star: '#D98E00',
  good: '#1F7049',
  info: '#1A62A8',
  warning: '#8A5300',
  error: '#B3261E',
  scrim: 'rgba(61, 34, 38, 0.45)',
  scrimFaint: 'rgba(190, 47, 75, 0.1)',
} as const;
export type Color = keyof typeof colors;

/** Text and the tint that it reads on, for badges, banners and tinted cards. */
export const tones = {
  brand: { color: 'rose', fill: colors.blush },
  good: { color: 'good', fill: '#E6F7EC' },
  info: { color: 'info', fill: '#E5F4FF' },
  warning: { color: 'warning', fill: '#FFF3D6' },
  error: { color: 'error', fill: '#FDECEA' },
  neutral: { color: 'muted', fill: colors.mist },
} as const satisfies Record<string, { color: Color; fill: string }>;
export type Tone = keyof typeof tones;

const pastels = [tones.brand, tones.info, tones.warning, tones.good];

/** A pastel ground that is always the same for one name or address. */
export function pastelFor(seed: string): string {
  // A plain sum would give most Korean names one colour: open syllables lie 28 codes apart.
  const sum = [...seed].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 997, 0);
  return (pastels[sum % pastels.length] ?? tones.brand).fill;
}

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export type Space = keyof typeof space;
export const gutter = space.lg;

export const radius = { field: 12, card: 16, chip: 20, sheet: 24, round: 999 } as const;

export const sizes = { target: 44, button: 52, header: 60, column: 520, wideColumn: 1080 } as const;

export const fonts = {
  regular: fontStack('PretendardRegular'),
  semibold: fontStack('PretendardSemiBold'),
  bold: fontStack('PretendardBold'),
};

export const typography = {
  display: { fontSize: 24, lineHeight: 32, fontFamily: fonts.bold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fonts.bold },
  heading: { fontSize: 18, lineHeight: 25, fontFamily: fonts.bold },
  subheading: { fontSize: 16, lineHeight: 23, fontFamily: fonts.semibold },
  large: { fontSize: 16, lineHeight: 23, fontFamily: fonts.regular },
  body: { fontSize: 14, lineHeight: 21, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 21, fontFamily: fonts.semibold },
  small: { fontSize: 13, lineHeight: 19, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 17, fontFamily: fonts.regular },
} as const;

export const shadows = {
  card: '0 2px 8px rgba(255, 154, 162, 0.12)',
  raised: '0 3px 8px rgba(255, 123, 137, 0.28)',
} as const;

/** The box of a text field, and of anything that should look like one. */
export const fieldBox = {
  minHeight: 48,
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.sm,
  paddingHorizontal: space.md,
  borderWidth: 1,
  borderColor: colors.blush,
  borderRadius: radius.field,
  backgroundColor: colors.card,
} as const;

export const centredColumn = (wide = false) =>
  ({ width: '100%', maxWidth: wide ? sizes.wideColumn : sizes.column, alignSelf: 'center' }) as const;
