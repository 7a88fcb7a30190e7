const lightColors = {
  primary: '#2B5CE7',
  primaryTint: '#E9EFFD',
  onPrimary: '#FFFFFF',
  background: '#F5F5F5',
  card: '#FFFFFF',
  muted: '#ECEDEF',
  text: '#222222',
  secondary: '#646A75',
  border: '#E0E0E0',
  fieldBorder: '#888D97',
  selectedSegment: '#FFFFFF',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  success: '#1B7A43',
  successTint: '#E4F5EA',
  warning: '#8A5A00',
  warningTint: '#FFF3D6',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  brand: '#2B5CE7',
  switchThumb: '#FFFFFF',
};

const darkColors: typeof lightColors = {
  ...lightColors,
  primary: '#8AA6FF',
  primaryTint: '#1F2A4A',
  onPrimary: '#121212',
  background: '#121212',
  card: '#1E1E1E',
  muted: '#282828',
  text: '#EEEEEE',
  secondary: '#A3A7AF',
  border: '#303030',
  fieldBorder: '#6E727A',
  selectedSegment: '#45474C',
  danger: '#FF8A80',
  dangerTint: '#3A1F1F',
  success: '#6FD79B',
  successTint: '#173224',
  warning: '#F2C464',
  warningTint: '#382D12',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifBold: 'Literata_700Bold',
};

const typography = {
  display: { fontFamily: fonts.serifBold, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  footnoteStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
  // The serif styles are for the user's own words and for Scripture.
  serif: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 28 },
  serifSmall: { fontFamily: fonts.serif, fontSize: 16, lineHeight: 25 },
  serifItalic: { fontFamily: fonts.serifItalic, fontSize: 16, lineHeight: 25 },
};

const scales = {
  fonts,
  typography,
  spacing: { none: 0, xs: 4, sm: 8, list: 12, md: 16, screen: 20, lg: 24, xl: 32 },
  radius: { card: 12, panel: 16, sheet: 24, pill: 999 },
  sizes: { touchTarget: 44, contentWidth: 560 },
};

export const lightTheme = { ...scales, isDark: false, colors: lightColors };
export const darkTheme = { ...scales, isDark: true, colors: darkColors };

export type AppTheme = typeof lightTheme;
export type ColorName = keyof AppTheme['colors'];
export type SpacingName = keyof AppTheme['spacing'];
export type TextVariant = keyof AppTheme['typography'];

export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'text', background: 'muted' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const;

export type Tone = keyof typeof TONES;
